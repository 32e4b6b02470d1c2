int main() {
    int value = 1;
    int *pointer = value;
}
