#include <iostream>
#include <utility>

int doubleValue(int value) { return value * 2; }

template <class Function> int applyToTen(Function&& function) { return function(10); }

template <class Function> struct Holder {
  Function function;
};

template <class Function> Holder<Function> createHolder(Function&& function) {
  return {std::forward<Function>(function)};
}

int main() {
  auto apply = applyToTen<decltype(doubleValue)>;
  std::cout << apply(doubleValue) << '\n';
  std::cout << createHolder(applyToTen<decltype(doubleValue)>).function(doubleValue) << '\n';
}
