#include <stdio.h>

int main() {
    int n, values[10];
    char name[20], grade;
    float weight;
    long long id;
    scanf("%d", &n);
    for (int i = 0; i < n; ++i) scanf("%d", values + i);
    int read = scanf("%s %c %f,%lld", name, &grade, &weight, &id);
    printf("%d %d %s %c %.2f %lld\n", read, values[n - 1], name, grade, weight, id);
    while (scanf("%d", &n) != EOF) printf("%d;", n);
    return 0;
}
