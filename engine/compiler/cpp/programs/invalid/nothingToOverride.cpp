struct Base { virtual void run(int) {} };
struct Derived : Base {
    void run(double) override {}
};
int main() {}
