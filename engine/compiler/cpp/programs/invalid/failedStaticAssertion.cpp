constexpr int square(int n) { return n * n; }
static_assert(square(3) == 6, "wrong");
int main() {}
