#include <bits/stdc++.h>
using namespace std;

int main() {
    int arr[] = {12, 1, 78, 90, 57, 89, 56}, k = 3;
    std::deque<int> Qi(k);
    multiset<int> window;
    for (int i = 0; i < 7; ++i) {
        while ((!Qi.empty()) && (Qi.front() <= i - k)) Qi.pop_front();
        while ((!Qi.empty()) && arr[i] >= arr[Qi.back()]) Qi.pop_back();
        Qi.push_back(i);
        window.insert(arr[i]);
        if (i >= k) window.erase(window.find(arr[i - k]));
        cout << arr[Qi.front()] << '/' << *window.begin() << '/' << *(--window.end()) << '/' << *next(window.begin(), window.size() / 2) << ' ';
    }
}
