struct Point {
    int x;
}
int main() {}
