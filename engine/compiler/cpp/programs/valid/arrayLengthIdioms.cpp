#include <iostream>
#include <iterator>
using namespace std;

template <typename T, int N> int lengthOf(T (&)[N]) { return N; }
int main() {
    int arr[] = {1, 2, 3, 4, 5, 6};
    int n = *(&arr + 1) - arr;
    cout << n << lengthOf(arr) << end(arr) - begin(arr) << distance(arr, arr + 2) << 2[arr] << sizeof(int) * 8 << endl;
}
