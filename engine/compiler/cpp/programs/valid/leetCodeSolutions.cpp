#include <bits/stdc++.h>
using namespace std;

struct ListNode {
    int val;
    ListNode *next;
    ListNode() : val(0), next(nullptr) {}
    ListNode(int x, ListNode *next = nullptr) : val(x), next(next) {}
};
class Solution {
public:
    vector<int> twoSum(vector<int> &nums, int target) {
        unordered_map<int, int> seen;
        for (int i = 0; i < nums.size(); ++i) {
            if (seen.find(target - nums[i]) != seen.end()) return {seen[target - nums[i]], i};
            seen[nums[i]] = i;
        }
        return {};
    }
    vector<vector<string>> groupAnagrams(vector<string> strs) {
        unordered_map<string, vector<string>> groups;
        for (auto &s : strs) { string key = s; sort(key.begin(), key.end()); groups[key].emplace_back(s); }
        vector<vector<string>> result;
        for (auto &[_, group] : groups) result.push_back(move(group));
        return result;
    }
    ListNode *merge(ListNode *a, ListNode *b) {
        ListNode dummy(0), *tail = &dummy;
        while (a && b) { if (a->val > b->val) swap(a, b); tail = tail->next = a; a = a->next; }
        tail->next = a ? a : b;
        return dummy.next;
    }
};
int main() {
    Solution solution;
    vector<int> nums{2, 7, 11, 15};
    cout << solution.twoSum(nums, 18)[1] << Solution().twoSum(nums, 1).empty();
    for (auto &group : solution.groupAnagrams({"eat", "tea", "tan", "ate", "nat", "bat"})) cout << ' ' << group[0] << group.size();
    for (auto *n = solution.merge(new ListNode(1, new ListNode(4)), new ListNode(2)); n; n = n->next) cout << n->val;
}
