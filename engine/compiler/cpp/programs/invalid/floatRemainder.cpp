int main() {
    double length = 5;
    return length % 2;
}
