struct Base { void run() {} };
class Derived : Base {};
int main() {
    Derived derived;
    derived.run();
}
