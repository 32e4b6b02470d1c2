int main() {
    int count = 1
    int other = 2;
}
