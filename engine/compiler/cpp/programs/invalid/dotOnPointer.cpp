struct Node { int value; };
int main() {
    Node *node = new Node;
    return node.value;
}
