int main() {
    const int limit = 1;
    limit = 2;
}
