#include <iostream>
#include <list>
#include <unordered_map>

template <typename K, typename V> class Cache {
    using Entry = std::pair<K, V>;
    std::size_t capacity;
    std::list<Entry> entries;
    std::unordered_map<K, typename std::list<Entry>::iterator> index;
public:
    explicit Cache(std::size_t size) : capacity{size} {}
    [[nodiscard]] const V *get(const K &key) noexcept {
        auto it = index.find(key);
        if (it == index.end()) return nullptr;
        entries.splice(entries.begin(), entries, it->second);
        return &it->second->second;
    }
    void put(K key, V value) {
        if (entries.size() == capacity) { index.erase(entries.back().first); entries.pop_back(); }
        entries.emplace_front(key, value);
        index[key] = entries.begin();
    }
};
int main() {
    Cache<std::string, int> cache{2};
    cache.put("a", 1); cache.put("b", 2);
    std::cout << *cache.get("a");
    cache.put("c", 3);
    std::cout << std::boolalpha << (cache.get("b") == nullptr) << *cache.get("c");
}
