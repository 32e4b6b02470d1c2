#include <iostream>

#define SQUARE(x) ((x) * (x))
#define NAME(x) #x
#define JOIN(a, b) a##b
#define REPEAT(i, n) \
    for (int i = 0; i < (n); ++i)
#define LOG(...) printf(__VA_ARGS__)
#define LEVEL 2
#if defined(LEVEL) && LEVEL > 2
const char *mode = "high";
#elif LEVEL == 2
const char *mode = "medium";
#else
#error unreachable
#endif
#undef LEVEL
int main() {
    int JOIN(my, Value) = SQUARE(1 + 2);
    REPEAT(k, 3) std::cout << k;
#ifndef LEVEL
    std::cout << ' ' << myValue << ' ' << NAME(a + b) << ' ' << mode << ' ' << __LINE__ << std::endl;
#endif
    LOG("%d %s\n", 1, R"(raw \n)");
}
