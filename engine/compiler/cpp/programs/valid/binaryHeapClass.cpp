#include <iostream>
#include <climits>
using namespace std;

class MinHeap {
    int *harr;
    int capacity, heap_size;
public:
    MinHeap(int capacity);
    void MinHeapify(int);
    int parent(int i) { return (i - 1) / 2; }
    int left(int i) { return (2 * i + 1); }
    int right(int i) { return (2 * i + 2); }
    int extractMin();
    void insertKey(int k);
};
MinHeap::MinHeap(int cap) { heap_size = 0; capacity = cap; harr = new int[cap]; }
void MinHeap::insertKey(int k) {
    int i = heap_size++;
    for (harr[i] = k; i != 0 && harr[parent(i)] > harr[i]; i = parent(i)) swap(harr[i], harr[parent(i)]);
}
int MinHeap::extractMin() {
    if (heap_size <= 0) return INT_MAX;
    int root = harr[0];
    harr[0] = harr[--heap_size];
    MinHeapify(0);
    return root;
}
void MinHeap::MinHeapify(int i) {
    int smallest = i;
    for (int child : {left(i), right(i)}) if (child < heap_size && harr[child] < harr[smallest]) smallest = child;
    if (smallest != i) { swap(harr[i], harr[smallest]); MinHeapify(smallest); }
}
int main() {
    MinHeap h(11);
    for (int k : {3, 2, 15, 5}) h.insertKey(k);
    cout << h.extractMin() << " " << h.extractMin() << " " << h.extractMin() << h.extractMin() << h.extractMin();
}
