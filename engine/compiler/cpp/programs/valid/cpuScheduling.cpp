#include <stdio.h>
#include <string.h>
#include <limits.h>
#include <algorithm>

#define MAX 10
#define FOR_EACH(p) for (struct Process *p = table; p < table + count; p++)

typedef enum { READY, DONE } status_t;

struct Process {
    char name[4];
    int arrival, burst, remaining, finish;
    status_t status;
};

typedef struct {
    int items[MAX * 4];
    int front, rear;
} Queue;

static struct Process table[MAX];
int count;

void reset() {
    FOR_EACH(p) {
        p->remaining = p->burst;
        p->status = READY;
    }
}

void report(const char *title) {
    float waiting = 0;
    printf("%-12s|%8s|%8s\n", title, "finish", "waiting");
    FOR_EACH(p) {
        int wait = p->finish - p->arrival - p->burst;
        waiting += wait;
        printf("%-12s|%8d|%8d\n", p->name, p->finish, wait);
    }
    printf("average %5.2f\n\n", waiting / (float)count);
}

void shortestRemainingTime() {
    for (int time = 0, done = 0; done != count; time++) {
        Process *shortest = NULL;
        int minimum = INT_MAX;
        FOR_EACH(p) if (p->status != DONE && p->arrival <= time && p->remaining < minimum) {
            minimum = (shortest = p)->remaining;
        }
        if (shortest && --shortest->remaining == 0) {
            shortest->status = DONE;
            shortest->finish = time + 1;
            done++;
        }
    }
}

void roundRobin(const int quantum) {
    Queue queue;
    memset(&queue, 0, sizeof(Queue));
    int time = 0, next = 1;
    queue.items[queue.rear++] = 0;
    while (queue.front < queue.rear) {
        Process &current = table[queue.items[queue.front++]];
        int slice = std::min(quantum, current.remaining);
        time += slice;
        while (next < count && table[next].arrival <= time) queue.items[queue.rear++] = next++;
        if (current.remaining -= slice) queue.items[queue.rear++] = &current - table;
        else current.finish = time;
    }
}

bool byArrival(Process a, Process b) { return a.arrival < b.arrival; }

int main() {
    while (scanf("%3s %d %d", table[count].name, &table[count].arrival, &table[count].burst) == 3) count++;
    std::sort(table, table + count, &byArrival);
    reset();
    shortestRemainingTime();
    report("shortest");
    reset();
    roundRobin(2);
    report("round robin");
    return 0;
}
