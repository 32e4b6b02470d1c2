#include <iostream>
#include <vector>
#include <memory>
#include <array>
#include <cstdlib>
#include <cstring>
#include <climits>

namespace data_structures {
constexpr int MAX_LEVEL = 3;
constexpr float PROBABILITY = 0.5;

struct Node {
    int key;
    Node **forward;
    void *value;

    Node(int key, int level, void *value = nullptr) : key(key), value(value) {
        forward = new Node *[level + 1];
        memset(forward, 0, sizeof(Node *) * (level + 1));
    }
    ~Node() { delete[] forward; }
};

class SkipList {
    int level;
    std::unique_ptr<Node> header;

    static int randomLevel() {
        int result = 0;
        while (static_cast<float>(std::rand()) / RAND_MAX < PROBABILITY && result < MAX_LEVEL) result++;
        return result;
    }

    auto findPredecessors(int key) const {
        std::array<Node *, MAX_LEVEL + 1> update;
        update.fill(header.get());
        Node *x = header.get();
        for (int i = level; i >= 0; i--) {
            while (x->forward[i] != nullptr && x->forward[i]->key < key) x = x->forward[i];
            update[i] = x;
        }
        return update;
    }

public:
    SkipList() : level(0), header(new Node(INT_MIN, MAX_LEVEL)) {}

    void insert(int key, void *value) {
        auto update = findPredecessors(key);
        const int height = randomLevel();
        level = height > level ? height : level;
        auto *node = new Node(key, height, value);
        for (int i = 0; i <= height; i++) {
            node->forward[i] = update[i]->forward[i];
            update[i]->forward[i] = node;
        }
    }

    bool erase(int key) {
        auto update = findPredecessors(key);
        Node *x = update.front()->forward[0];
        if (!x || x->key != key) return false;
        for (int i = 0; i <= level && update[i]->forward[i] == x; i++) update[i]->forward[i] = x->forward[i];
        while (level > 0 && header->forward[level] == 0) level--;
        delete x;
        return true;
    }

    void *find(int key) const {
        const Node *x = *findPredecessors(key)[0]->forward;
        return x && x->key == key ? x->value : NULL;
    }

    void display() const {
        for (int i = 0; i <= level; i++) {
            std::cout << "Level " << i << ": ";
            for (Node *node = header->forward[i]; node; node = node->forward[i]) std::cout << node->key << " ";
            std::cout << std::endl;
        }
    }
};
}  // namespace data_structures

using data_structures::SkipList;

int main() {
    std::srand(5);
    SkipList list;
    double weights[10];
    for (int j = 0; j < 10; j++) {
        weights[j] = j / 4.0;
        list.insert(j * 7 % 23, &weights[j]);
    }
    std::cout << list.erase(14) << list.erase(15) << *reinterpret_cast<double *>(list.find(21)) << (list.find(1) == nullptr) << '\n';
    list.display();
}
