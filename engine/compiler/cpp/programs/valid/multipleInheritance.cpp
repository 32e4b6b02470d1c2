#include <iostream>
using namespace std;

struct Device {
    int id;
    Device(int value = 0) : id(value) { cout << "Device" << id << ' '; }
    virtual void run() { cout << "idle "; }
    virtual ~Device() { cout << "~Device "; }
};
struct Scanner : virtual Device {
    Scanner() : Device(1) { cout << "Scanner "; }
    void run() override { cout << "scan "; }
};
struct Printer : virtual public Device {
    int pages = 4;
    Printer() : Device(2) { cout << "Printer "; }
    ~Printer() { cout << "~Printer "; }
};
struct Copier : Scanner, Printer {
    Copier() : Device(3) { cout << "Copier "; }
};
int main() {
    Copier copier;
    Printer &printer = copier;
    printer.run();
    cout << printer.id << printer.pages << ' ';
}
