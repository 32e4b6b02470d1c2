#include <stdio.h>
#include <stdbool.h>

static unsigned moves;
void hanoi(int n, char from, char to, char via) {
    static int depth = 0;
    if (n == 0) return;
    depth++;
    hanoi(n - 1, from, via, to);
    printf("%*s%u: disk %d %c -> %c\n", depth, "", ++moves, n, from, to);
    hanoi(n - 1, via, to, from);
    depth--;
}
bool isEven(int), isOdd(int);
bool isEven(int n) { return n == 0 || isOdd(n - 1); }
bool isOdd(int n) { return n != 0 && isEven(n - 1); }
int main() { hanoi(3, 'A', 'C', 'B'); printf("%s %d", isEven(moves) ? "even" : "odd", isOdd(3)); }
