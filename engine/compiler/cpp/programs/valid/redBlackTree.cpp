#include <iostream>
using namespace std;

enum Color { RED, BLACK };

struct Node {
    int data;
    bool color;
    Node *child[2], *parent;

    Node(int data) : data(data) {
        child[0] = child[1] = parent = NULL;
        this->color = RED;
    }

    int side() { return this == parent->child[1]; }
};

typedef Node *NodePtr;

class RBTree {
private:
    NodePtr root;

protected:
    void rotate(NodePtr &, int);
    void repair(Node *);
    int blackHeight(const Node *const node) const;

public:
    RBTree() { root = 0; }
    void insert(const int &n);
    void print(NodePtr node, string indent, bool last);
    NodePtr getRoot() { return this->root; }
    int check() const { return blackHeight(root); }
};

void RBTree::rotate(NodePtr &top, int direction) {
    Node *node = top, *pivot = node->child[!direction];
    if ((node->child[!direction] = pivot->child[direction]) != nullptr) pivot->child[direction]->parent = node;
    pivot->parent = node->parent;
    pivot->child[direction] = node;
    node->parent = pivot;
    top = pivot;
}

void RBTree::repair(Node *node) {
    while (node != root && node->parent->color == RED) {
        Node *parent = node->parent, *grand = parent->parent;
        int side = parent->side();
        Node *uncle = grand->child[1 - side];
        if (uncle && uncle->color == RED) {
            uncle->color = parent->color = BLACK;
            (node = grand)->color = RED;
            continue;
        }
        if (node->side() != side) {
            rotate(grand->child[side], side);
            parent = node;
        }
        swap(parent->color, grand->color);
        rotate(grand->parent ? grand->parent->child[grand->side()] : root, !side);
        break;
    }
    root->color = BLACK;
}

void RBTree::insert(const int &data) {
    Node **link = &root, *parent = nullptr;
    while (*link) {
        parent = *link;
        link = parent->child + (data > parent->data);
    }
    (*link = new Node(data))->parent = parent;
    repair(*link);
}

int RBTree::blackHeight(const Node *const node) const {
    if (!node) return 1;
    int left = blackHeight(node->child[0]);
    return left == blackHeight(node->child[1]) ? left + node->color : -100;
}

void RBTree::print(NodePtr node, string indent, bool last) {
    if (node == NULL) return;
    string color = node->color ? "BLACK" : "RED";
    cout << indent << (last ? "└── " : "├── ") << node->data << "(" << color << ")" << endl;
    indent += last ? "    " : "│   ";
    print(node->child[0], indent, false);
    print(node->child[1], indent, true);
}

int main() {
    RBTree tree;
    for (int i = 1; i <= 12; i++) tree.insert(i * 29 % 37);
    tree.print(tree.getRoot(), "", true);
    cout << tree.check();
}
