template <class T> T larger(T a, T b) { return a < b ? b : a; }
int main() {
    larger(1, 2.5);
}
