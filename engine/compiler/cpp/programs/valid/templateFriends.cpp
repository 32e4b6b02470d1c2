#include <iostream>
using namespace std;

template <class T> class List;
template <class T> ostream &operator<<(ostream &, const List<T> &);
template <class T> class Node {
    T data;
    Node<T> *next;
    friend class List<T>;
    friend ostream &operator<< <T>(ostream &, const List<T> &);
public:
    Node(T value, Node *rest) : data(value), next(rest) {}
};
template <class T> class List {
    Node<T> *head = nullptr;
    struct Summary { T first; int count; };
public:
    ~List();
    List<T> &operator+=(T value);
    Summary summarize() const;
    friend ostream &operator<< <>(ostream &, const List<T> &);
    template <class U> friend bool isEmpty(const List<U> &list);
};
template <class T> List<T>::~List() { while (head) { Node<T> *dead = head; head = head->next; delete dead; } }
template <class T> List<T> &List<T>::operator+=(T value) { head = new Node<T>(value, head); return *this; }
template <class T> typename List<T>::Summary List<T>::summarize() const { return {head->data, 1}; }
template <class U> bool isEmpty(const List<U> &list) { return !list.head; }
template <class T> ostream &operator<<(ostream &out, const List<T> &list) { for (auto *n = list.head; n; n = n->next) out << n->data << ' '; return out; }
int main() {
    List<float> list;
    (list += 1.5) += 2;
    cout << list << isEmpty(list) << list.summarize().first;
}
