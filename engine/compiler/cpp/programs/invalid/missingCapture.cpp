int main() {
    int base = 1;
    auto add = [](int n) {
        return base + n;
    };
}
