#include <iostream>
#include <stack>
#include <cctype>
using namespace std;

int prec(char c) {
    switch (c) { case '^': return 3; case '/': case '*': return 2; case '+': case '-': return 1; default: return -1; }
}
int main() {
    string s = "a+b*(c^d-e)^(f+g*h)-i", result;
    stack<char> st;
    for (int i = 0; s[i] != '\0'; i++) {
        char c = s[i];
        if (isalnum(c)) result = result + c;
        else if (c == '(') st.push('(');
        else if (c == ')') { while (st.top() != '(') { result += st.top(); st.pop(); } st.pop(); }
        else { while (!st.empty() && prec(c) <= prec(st.top())) { result.push_back(st.top()); st.pop(); } st.push(c); }
    }
    while (!st.empty()) result += st.top(), st.pop();
    cout << result << endl;
}
