int main() {
    return later();
}
int later() { return 0; }
