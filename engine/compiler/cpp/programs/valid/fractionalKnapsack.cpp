#include <bits/stdc++.h>
using namespace std;

struct Item {
    int profit, weight;
    Item(int profit, int weight) { this->profit = profit; this->weight = weight; }
};
static bool cmp(struct Item a, struct Item b) { return (double)a.profit / (double)a.weight > (double)b.profit / b.weight; }
double fill(int W, struct Item arr[], int N) {
    sort(arr, arr + N, cmp);
    double total = 0.0;
    for (int i = 0; i < N && W; i++) {
        int taken = min(W, arr[i].weight);
        total += arr[i].profit * (double(taken) / arr[i].weight);
        W -= taken;
    }
    return total;
}
int main() {
    Item arr[] = {{120, 30}, {60, 10}, {101, 21}};
    cout << fill(50, arr, sizeof(arr) / sizeof(arr[0]));
}
