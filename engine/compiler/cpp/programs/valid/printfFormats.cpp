#include <cstdio>

int main() {
    printf("[%5d] [%-5d] [%05d] [%+d] [%x] [%#X] [%o]\n", 42, 42, -42, 42, 255, 255, 8);
    printf("[%f] [%8.3f] [%e] [%g] [%g] [%.0f]\n", 3.14159, 3.14159, 31415.9, 0.0001, 1e10, 2.5);
    printf("[%s] [%10s] [%-6.2s] [%c] [%%] [%*d]\n", "text", "right", "left", 'z', 4, 7);
    printf("%lld %llu %lu %u %zu\n", -5000000000LL, 18446744073709551615ULL, 5UL, -1, sizeof(long));
    char buffer[32];
    int length = snprintf(buffer, sizeof buffer, "%d-%s", 7, "up");
    printf("%s %d\n", buffer, length);
    puts("done");
    putchar('!');
}
