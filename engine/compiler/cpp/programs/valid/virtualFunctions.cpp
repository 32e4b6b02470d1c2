#include <iostream>
using namespace std;

class Animal {
public:
    Animal() { introduce(); }
    virtual ~Animal() { cout << "~Animal\n"; }
    void introduce() const { cout << "I am " << kind() << '\n'; }
    virtual const char *kind() const { return "an animal"; }
    virtual Animal *clone() const { return new Animal(*this); }
};
class Dog final : public Animal {
public:
    ~Dog() override { cout << "~Dog\n"; }
    const char *kind() const override { return "a dog"; }
    Dog *clone() const override { return new Dog(*this); }
};
int main() {
    Dog dog;
    Animal sliced = dog, &reference = dog;
    sliced.introduce();
    reference.introduce();
    Animal *copy = reference.clone();
    cout << copy->Animal::kind() << (dynamic_cast<Dog *>(copy) != nullptr) << (dynamic_cast<Dog *>(&sliced) != nullptr) << '\n';
    delete copy;
}
