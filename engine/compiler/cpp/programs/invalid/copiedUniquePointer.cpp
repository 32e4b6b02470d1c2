#include <memory>
int main() {
    auto first = std::make_unique<int>(1);
    auto second = first;
}
