struct Point { int x; };
int main() {
    Point point;
    point.y = 1;
}
