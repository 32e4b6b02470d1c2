struct Meters { explicit Meters(int) {} };
int main() {
    Meters length = 5;
}
