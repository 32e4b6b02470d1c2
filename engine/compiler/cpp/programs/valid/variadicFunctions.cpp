#include <cstdarg>
#include <cstdio>

double average(int count, ...) {
    va_list values;
    va_start(values, count);
    double total = 0;
    for (int i = 0; i < count; i++) total += i % 2 ? va_arg(values, double) : va_arg(values, int);
    va_end(values);
    return total / count;
}

void report(const char* format, ...) {
    va_list values;
    va_start(values, format);
    printf("[%s] ", va_arg(values, const char*));
    vprintf(format, values);
    va_end(values);
}

const char* classify(long) { return "number"; }
const char* classify(...) { return "other"; }

int main() { report("%.2f %s %s\n", "info", average(3, 'a', 2.5f, true), classify(1), classify("text")); }
