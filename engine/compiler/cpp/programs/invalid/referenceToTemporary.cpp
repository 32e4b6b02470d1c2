void increment(int &value) { value++; }
int main() {
    increment(5);
}
