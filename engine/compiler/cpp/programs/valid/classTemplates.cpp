#include <iostream>
#include <string>
using namespace std;

template <typename T, int Capacity = 4> class Stack {
    T items[Capacity];
    int count = 0;
public:
    static int instanceCount;
    Stack();
    void push(const T &item);
    T pop() { return items[--count]; }
    template <typename F> void each(F visit) const;
};
template <typename T, int C> int Stack<T, C>::instanceCount = 100;
template <typename T, int C> Stack<T, C>::Stack() { instanceCount++; }
template <typename U, int C> void Stack<U, C>::push(const U &item) { if (count < C) items[count++] = item; }
template <typename T, int C> template <typename F> void Stack<T, C>::each(F visit) const { for (int i = 0; i < count; i++) visit(items[i]); }
template <typename T> struct Name { static string get() { return "other"; } };
template <> struct Name<int> { static string get() { return "int"; } };
template <typename T> struct Name<T *> { static string get() { return Name<T>::get() + "*"; } };
template <int N> struct Factorial { enum { value = N * Factorial<N - 1>::value }; };
template <> struct Factorial<0> { enum { value = 1 }; };
int main() {
    Stack<string, 2> words;
    for (auto word : {"a", "b", "c"}) words.push(word);
    words.each([](const string &word) { cout << word; });
    cout << words.pop() << Stack<string, 2>::instanceCount << Stack<int>::instanceCount << Name<int **>::get() << Name<char>::get() << Factorial<6>::value << endl;
}
