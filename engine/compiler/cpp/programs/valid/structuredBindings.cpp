#include <iostream>
#include <map>
#include <tuple>
#include <array>
#include <string>
using namespace std;

struct Size { int width, height; };
tuple<string, int, double> load() { return {"disk", 2, 0.5}; }
int main() {
    auto [name, count, ratio] = load();
    Size size{3, 4};
    auto &[width, height] = size;
    width = 9;
    array<int, 2> bounds = {1, 5};
    const auto [low, high] = bounds;
    map<string, int> ages{{"bo", 3}, {"al", 7}};
    for (auto &[key, age] : ages) age++;
    if (auto [position, isNew] = ages.insert({"al", 0}); !isNew) cout << position->second << ' ';
    tie(name, ignore, ratio) = make_tuple("tape", 1, 2.5);
    cout << name << count << ratio << size.width << height << low << high << get<1>(load()) << (make_tuple(1, 'b') < make_tuple(1, 'c')) << endl;
}
