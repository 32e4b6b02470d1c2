#include <iostream>
#include <functional>
#include <map>
#include <memory>
#include <string>
#include <vector>
#include <algorithm>

template <typename... Args>
class Signal {
public:
    using Slot = std::function<void(Args...)>;

    class Connection {
        Signal *signal;
        int id;

    public:
        Connection(Signal *s, int i) : signal(s), id(i) {}
        Connection(Connection &&other) : signal(other.signal), id(other.id) { other.signal = nullptr; }
        ~Connection() {
            if (signal) signal->slots.erase(id);
        }
    };

    Connection connect(Slot slot) {
        slots.emplace(++lastId, std::move(slot));
        return {this, lastId};
    }

    template <typename T>
    Connection connect(T *object, void (T::*method)(Args...)) {
        return connect([=](Args... args) { (object->*method)(args...); });
    }

    void operator()(Args... args) const {
        for (auto const &entry : slots) entry.second(args...);
    }

private:
    std::map<int, Slot> slots;
    int lastId = 0;
};

class Observer : public std::enable_shared_from_this<Observer> {
    std::string name;

public:
    Observer(std::string n) : name(std::move(n)) {}
    ~Observer() { std::cout << name << " left\n"; }

    void onChange(const std::string &key, int value) { std::cout << name << " saw " << key << '=' << value << '\n'; }

    auto makeWeakSlot() {
        return [weak = std::weak_ptr<Observer>(shared_from_this())](const std::string &key, int value) {
            if (auto self = weak.lock()) self->onChange(key, -value);
            else std::cout << "expired\n";
        };
    }
};

void log(const std::string &prefix, const std::string &key, int value) {
    std::cout << prefix << key << value << '\n';
}

struct Totals {
    int sum = 0;
    void operator()(const std::string &, int value) { sum += value; }
};

int main() {
    using namespace std::placeholders;
    Signal<const std::string &, int> changed;
    Totals totals;
    auto counting = changed.connect(std::ref(totals));
    auto observer = std::make_shared<Observer>("weak");
    auto weak = changed.connect(observer->makeWeakSlot());
    {
        Observer local("local");
        auto direct = changed.connect(&local, &Observer::onChange);
        auto bound = changed.connect(std::bind(&Observer::onChange, &local, "bound", _2));
        changed("a", 1);
    }
    observer = nullptr;
    auto logging = changed.connect([](auto &&...values) { log("log ", values...); });
    changed("b", 20);
    std::cout << totals.sum << std::endl;
}
