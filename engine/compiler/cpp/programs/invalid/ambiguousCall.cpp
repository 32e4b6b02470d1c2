void show(long) {}
void show(double) {}
int main() {
    show(1);
}
