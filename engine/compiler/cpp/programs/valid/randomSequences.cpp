#include <iostream>
#include <random>
#include <cstdlib>
#include <algorithm>
#include <vector>
using namespace std;

int main() {
    cout << rand() << ' ';
    srand(42);
    cout << rand() % 100 << ' ' << rand() % 100 << endl;
    mt19937 generator(7);
    uniform_int_distribution<> die(1, 6);
    uniform_real_distribution<double> unit(0, 1);
    for (int i = 0; i < 5; i++) cout << die(generator);
    cout << ' ' << unit(generator) << ' ';
    vector<int> cards{1, 2, 3, 4, 5, 6, 7, 8};
    shuffle(cards.begin(), cards.end(), generator);
    shuffle(cards.begin(), cards.end(), default_random_engine(3));
    for (int card : cards) cout << card;
}
