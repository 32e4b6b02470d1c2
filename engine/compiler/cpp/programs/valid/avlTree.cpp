#include <bits/stdc++.h>
using namespace std;

template <typename Key>
class AvlTree {
    struct Node {
        Key key;
        Node *left = nullptr, *right = nullptr;
        int height = 1;
        explicit Node(const Key &k) : key(k) {}
    } *root = nullptr;

    static int height(const Node *n) { return n ? n->height : 0; }
    static int balance(Node *n) { return n == NULL ? 0 : height(n->left) - height(n->right); }
    static void update(Node *n) { n->height = 1 + max(height(n->left), height(n->right)); }

    static Node *rotateRight(Node *y) {
        Node *x = exchange(y->left, y->left->right);
        x->right = y;
        update(y);
        update(x);
        return x;
    }

    static Node *rotateLeft(Node *x) {
        Node *y = x->right;
        x->right = y->left;
        y->left = x;
        update(x);
        update(y);
        return y;
    }

    static void rebalance(Node *&n) {
        update(n);
        if (balance(n) > 1) {
            if (balance(n->left) < 0) n->left = rotateLeft(n->left);
            n = rotateRight(n);
        } else if (balance(n) < -1) {
            if (balance(n->right) > 0) n->right = rotateRight(n->right);
            n = rotateLeft(n);
        }
    }

    Node *insert(Node *n, const Key &key);

    void erase(Node *&n, Key key) {
        if (!n) return;
        if (key < n->key) erase(n->left, key);
        else if (n->key < key) erase(n->right, key);
        else if (n->left && n->right) {
            Node *next = n->right;
            while (next->left) next = next->left;
            erase(n->right, n->key = next->key);
        } else {
            Node *dead = n;
            n = n->left ? n->left : n->right;
            delete dead;
        }
        if (n) rebalance(n);
    }

public:
    void insert(const Key &key) { root = insert(root, key); }
    void erase(const Key &key) { erase(root, key); }

    void printLevels() const {
        queue<pair<Node *, int>> pending;
        pending.emplace(root, 0);
        for (int last = 0; !pending.empty(); pending.pop()) {
            auto [node, level] = pending.front();
            if (node == nullptr) continue;
            cout << (exchange(last, level) != level ? "\n" : " ") << node->key;
            pending.push({node->left, level + 1});
            pending.push(make_pair(node->right, level + 1));
        }
        cout << endl;
    }
};

template <typename Key>
typename AvlTree<Key>::Node *AvlTree<Key>::insert(Node *n, const Key &key) {
    if (!n) return new Node(key);
    Node *&child = key < n->key ? n->left : n->right;
    child = insert(child, key);
    rebalance(n);
    return n;
}

int main() {
    AvlTree<int> numbers;
    for (int key : {9, 5, 10, 0, 6, 11, -1, 1, 2}) numbers.insert(key);
    numbers.erase(10);
    numbers.printLevels();
    AvlTree<string> words;
    for (auto word : {"d", "c", "b", "a"}) words.insert(word);
    words.printLevels();
}
