#include <iostream>
#include <memory>
#include <array>
#include <string>
#include <map>

const int ALPHABET_SIZE = 26;
struct TrieNode {
    struct TrieNode *children[ALPHABET_SIZE] = {nullptr};
    bool isEnd{false};
};
struct SharedNode {
    std::array<std::shared_ptr<SharedNode>, ALPHABET_SIZE> next = {nullptr};
    std::map<char, SharedNode> nested;
};
void list(TrieNode *node, char word[], int level) {
    if (node->isEnd) { word[level] = '\0'; std::cout << word << ' '; }
    for (int i = 0; i < ALPHABET_SIZE; i++)
        if (node->children[i]) { word[level] = i + 'a'; list(node->children[i], word, level + 1); }
}
int main() {
    std::string keys[] = {"the", "a", "there", "any"};
    TrieNode *root = new TrieNode();
    auto shared = std::make_shared<SharedNode>();
    for (const std::string &key : keys) {
        TrieNode *crawl = root;
        auto current = shared;
        for (size_t i = 0; i < key.length(); i++) {
            auto &child = crawl->children[key[i] - 'a'];
            if (!child) child = new TrieNode;
            crawl = child;
            if (current->next[key[i] - 'a'] == nullptr) current->next[key[i] - 'a'] = std::shared_ptr<SharedNode>(new SharedNode());
            current = current->next[key[i] - 'a'];
        }
        crawl->isEnd = true;
        shared->nested[key[0]].nested[key.back()];
    }
    char word[20];
    list(root, word, 0);
    std::cout << shared->nested['a'].nested.size();
}
