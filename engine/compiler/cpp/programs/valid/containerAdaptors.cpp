#include <iostream>
#include <stack>
#include <queue>
#include <string>
using namespace std;

struct Task { int priority; string name; bool operator<(const Task &o) const { return priority < o.priority; } };
int main() {
    stack<int> pile;
    queue<string> line;
    for (int i = 0; i < 3; i++) pile.push(i), line.push(string(i + 1, 'x'));
    pile.top() += 10;
    while (!pile.empty()) { cout << pile.top() << line.front(); pile.pop(); line.pop(); }
    priority_queue<Task> tasks;
    for (int i = 0; i < 9; i++) tasks.push({i % 3, string(1, 'a' + i)});
    for (; !tasks.empty(); tasks.pop()) cout << tasks.top().name;
    auto farther = [](int a, int b) { return abs(a) > abs(b); };
    priority_queue<int, vector<int>, decltype(farther)> nearest(farther);
    for (int n : {5, -2, 9, 1}) nearest.emplace(n);
    cout << nearest.top() << nearest.size() << endl;
}
