#include <iostream>
#include <memory>
#include <vector>
using namespace std;

struct Resource {
    int id;
    explicit Resource(int value) : id(value) { cout << "+" << id << ' '; }
    ~Resource() { cout << "-" << id << ' '; }
};
void consume(unique_ptr<Resource> resource) { cout << "use" << resource->id << ' '; }
int main() {
    auto first = make_unique<Resource>(1);
    consume(move(first));
    cout << (first == nullptr) << ' ';
    first.reset(new Resource(2));
    weak_ptr<Resource> observer;
    {
        shared_ptr<Resource> shared = make_shared<Resource>(3), second = shared;
        observer = shared;
        cout << shared.use_count() << observer.lock()->id << ' ';
    }
    cout << observer.expired() << ' ';
    vector<unique_ptr<Resource>> pool;
    for (int id = 4; id < 7; id++) pool.push_back(make_unique<Resource>(id));
    pool.erase(pool.begin());
    auto numbers = make_unique<int[]>(3);
    numbers[2] = 8;
    cout << numbers[2] << ' ';
}
