#include <iostream>
#include <set>
#include <sstream>
#include <string>
#include <tuple>
#include <vector>

struct Node {
    int id;
    Node(int id = 0) : id(id) {}
    Node(const Node& other) : id(other.id) { std::cout << "copy "; }
    ~Node() { std::cout << '~' << id << ' '; }
};

int main() {
    std::vector<int> numbers(8);
    int* first = numbers.data();
    numbers.assign(2, 7);
    std::string text = "abc";
    const char* letters = text.c_str();
    text = "xy";
    std::cout << *first << ' ' << numbers.capacity() << ' ' << letters << '\n';

    Node *older = new Node(1), *newer = new Node(2);
    for (Node* node : std::set<Node*>{newer, older}) std::cout << node->id << ' ';

    double real = 1;
    std::cout << bool(std::istringstream("3.5e x") >> real) << real << ' ' << sizeof(std::vector<bool>) << '\n';

    Node shadowed(3);
    [=] { Node shadowed(4); return shadowed.id; }();
    std::tuple<Node, Node> pair(5, 6);
}
