#include <cstdio>
#include <cstdlib>
#include <cstring>

typedef struct Item { int weight; char name[8]; } Item;
int byWeight(const void *a, const void *b) { return ((const Item *)a)->weight - ((const Item *)b)->weight; }
int main() {
    int memo[3][4], source[] = {1, 2, 3}, target[3];
    bool seen[5];
    memset(memo, -1, sizeof(memo));
    memset(seen, true, sizeof seen);
    memcpy(target, source, sizeof(source));
    memset(source, 0x3f, 2 * sizeof(int));
    printf("%d %d %d %d %d\n", memo[2][3], seen[4], target[2], source[1], source[2]);
    Item *items = (Item *)malloc(2 * sizeof(Item));
    for (int i = 0; i < 2; i++) items[i].weight = 9 - i, sprintf(items[i].name, "n%d", i);
    items = (Item *)realloc(items, 3 * sizeof(*items));
    items[2] = (Item){1, "light"};
    qsort(items, 3, sizeof(Item), byWeight);
    printf("%s %s %zu\n", items[0].name, items[2].name, sizeof(Item));
    free(items);
}
