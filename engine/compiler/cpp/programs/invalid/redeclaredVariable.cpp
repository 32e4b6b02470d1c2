int main() {
    int value = 1;
    double value = 2;
}
