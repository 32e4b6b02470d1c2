struct Point { Point(int, int) {} };
int main() {
    Point origin;
}
