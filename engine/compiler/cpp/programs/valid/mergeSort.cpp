#include <iostream>

void merge(int array[], int const left, int const mid, int const right) {
    auto const sizeOne = mid - left + 1;
    auto const sizeTwo = right - mid;
    auto *leftArray = new int[sizeOne], *rightArray = new int[sizeTwo];
    for (auto i = 0; i < sizeOne; i++) leftArray[i] = array[left + i];
    for (auto j = 0; j < sizeTwo; j++) rightArray[j] = array[mid + 1 + j];
    auto i = 0, j = 0;
    int k = left;
    while (i < sizeOne || j < sizeTwo) array[k++] = j == sizeTwo || (i < sizeOne && leftArray[i] <= rightArray[j]) ? leftArray[i++] : rightArray[j++];
    delete[] leftArray;
    delete[] rightArray;
}
void mergeSort(int array[], int const begin, int const end) {
    if (begin >= end) return;
    int mid = begin + (end - begin) / 2;
    mergeSort(array, begin, mid);
    mergeSort(array, mid + 1, end);
    merge(array, begin, mid, end);
}
int main(int argc, char const *argv[]) {
    int values[]{12, 11, 13, 5, 6, 7};
    mergeSort(values, 0, static_cast<int>(std::size(values)) - 1);
    for (const auto &value : values) std::cout << value << ' ';
}
