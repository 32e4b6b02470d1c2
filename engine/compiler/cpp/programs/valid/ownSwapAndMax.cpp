#include <bits/stdc++.h>
using namespace std;

void swap(int *xp, int *yp) { int temp = *xp; *xp = *yp; *yp = temp; }
int max(int a, int b) { return (a > b) ? a : b; }
int partition(int arr[], int low, int high) {
    int pivot = arr[high], i = (low - 1);
    for (int j = low; j <= high - 1; j++) if (arr[j] < pivot) swap(&arr[++i], &arr[j]);
    swap(arr[i + 1], arr[high]);
    return (i + 1);
}
void sort(int arr[], int low, int high) {
    if (low < high) { int pi = partition(arr, low, high); sort(arr, low, pi - 1); sort(arr, pi + 1, high); }
}
int main() {
    int arr[] = {10, 7, 8, 9, 1, 5}, size = sizeof(arr) / sizeof(arr[0]), count = 0, min = 3;
    sort(arr, 0, size - 1);
    for (int i = 0; i < size; i++) { cout << arr[i] << " "; if (min < arr[i] && size > (i)) count++; }
    cout << max(count, 2) << *(&arr[0] + 1);
}
