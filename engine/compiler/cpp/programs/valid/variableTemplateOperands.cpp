#include <iostream>

template <class T> int total = 3;
template <int N> constexpr int twice = 2 * N;

int main() {
  double ratio = 0.5;
  total<decltype(ratio)> += 4;
  std::cout << ++total<decltype(ratio)> + total<int> << "\n";
  std::cout << twice<3> * twice<4> - twice<1> / 2 << "\n";
  std::cout << (twice<2> == 4 ? twice<5> : 0) << "\n";
}
