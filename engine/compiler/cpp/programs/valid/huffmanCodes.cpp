#include <bits/stdc++.h>
using namespace std;

struct MinHeapNode {
    char data;
    unsigned freq;
    MinHeapNode *left, *right;
    MinHeapNode(char data, unsigned freq) { left = right = NULL; this->data = data; this->freq = freq; }
};
struct compare { bool operator()(MinHeapNode *l, MinHeapNode *r) { return (l->freq > r->freq); } };
void printCodes(struct MinHeapNode *root, string str) {
    if (!root) return;
    if (root->data != '$') cout << root->data << ": " << str << "\n";
    printCodes(root->left, str + "0");
    printCodes(root->right, str + '1');
}
int main() {
    string text = "abracadabra alakazam";
    unordered_map<char, int> freq;
    for (char c : text) ++freq[c];
    priority_queue<MinHeapNode *, vector<MinHeapNode *>, compare> heap;
    for (auto pair : freq) heap.push(new MinHeapNode(pair.first, pair.second));
    while (heap.size() != 1) {
        struct MinHeapNode *left = heap.top(); heap.pop();
        auto right = heap.top(); heap.pop();
        auto top = new MinHeapNode('$', left->freq + right->freq);
        top->left = left, top->right = right;
        heap.push(top);
    }
    printCodes(heap.top(), "");
}
