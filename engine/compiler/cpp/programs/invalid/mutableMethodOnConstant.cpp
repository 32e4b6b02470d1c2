struct Counter { void reset() {} };
int main() {
    const Counter counter{};
    counter.reset();
}
