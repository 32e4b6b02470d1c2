#include <iostream>
#include <utility>
#include <vector>
using namespace std;

struct Probe {
    int id;
    Probe(int value) : id(value) { cout << "ctor" << id << ' '; }
    Probe(const Probe &other) : id(other.id) { cout << "copy" << id << ' '; }
    Probe(Probe &&other) noexcept : id(other.id) { other.id = 0; cout << "move" << id << ' '; }
    Probe &operator=(const Probe &other) { id = other.id; cout << "copy= "; return *this; }
    Probe &operator=(Probe &&other) noexcept { id = other.id; cout << "move= "; return *this; }
    ~Probe() { cout << "dtor" << id << ' '; }
};
Probe named() { Probe result(3); return result; }
Probe passThrough(Probe probe) { return probe; }
int main() {
    Probe a = Probe(1), b = a, c = std::move(b), d = named();
    cout << endl;
    a = c;
    a = passThrough(d);
    cout << endl;
    vector<Probe> probes;
    probes.push_back(a);
    probes.emplace_back(7);
    probes.push_back(Probe(8));
    cout << endl;
}
