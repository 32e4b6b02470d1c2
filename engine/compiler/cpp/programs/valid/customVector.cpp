#include <iostream>
#include <algorithm>
#include <iterator>
#include <numeric>
#include <utility>
#include <string>

template <typename T>
class Vector {
    T *m_data{};
    int m_size{}, m_capacity{};

    void grow() {
        T *bigger{new T[static_cast<std::size_t>(m_capacity = m_capacity ? m_capacity * 2 : 1)]};
        std::move(m_data, m_data + m_size, bigger);
        delete[] std::exchange(m_data, bigger);
    }

public:
    class iterator {
        T *m_position;

    public:
        using iterator_category = std::bidirectional_iterator_tag;
        using value_type = T;
        using difference_type = std::ptrdiff_t;
        using pointer = T *;
        using reference = T &;

        iterator(pointer position = nullptr) : m_position{position} {}
        reference operator*() const { return *m_position; }
        pointer operator->() { return m_position; }
        iterator &operator++() {
            ++m_position;
            return *this;
        }
        iterator &operator--() {
            --m_position;
            return *this;
        }
        friend bool operator==(const iterator &a, const iterator &b) { return a.m_position == b.m_position; }
        friend bool operator!=(const iterator &a, const iterator &b) { return !(a == b); }
    };

    Vector() = default;
    Vector(std::initializer_list<T> items) : Vector() {
        for (auto &item : items) emplace(item);
    }
    Vector(const Vector &other) : m_data{new T[other.m_size]}, m_size{other.m_size}, m_capacity{m_size} {
        std::copy_n(other.m_data, m_size, m_data);
        std::cout << "(copied)";
    }
    Vector(Vector &&other) noexcept { swap(*this, other); }
    Vector &operator=(Vector other) noexcept {
        swap(*this, other);
        return *this;
    }
    ~Vector() { delete[] m_data; }

    friend void swap(Vector &a, Vector &b) noexcept {
        using std::swap;
        swap(a.m_data, b.m_data);
        swap(a.m_size, b.m_size);
        swap(a.m_capacity, b.m_capacity);
    }

    template <typename... Args>
    T &emplace(Args &&...args) {
        if (m_size == m_capacity) grow();
        return m_data[m_size++] = T(std::forward<Args>(args)...);
    }

    const T &operator[](int index) const { return m_data[index]; }
    T &operator[](int index) { return const_cast<T &>(static_cast<const Vector &>(*this)[index]); }
    iterator begin() { return m_data; }
    iterator end() { return iterator(&m_data[m_size]); }
    int size() const { return m_size; }
};

int main() {
    Vector<int> numbers{4, 8, 15, 16, 23};
    Vector<int> copy = numbers, moved;
    moved = std::move(numbers);
    copy[0] = 42;
    std::reverse(copy.begin(), copy.end());
    for (int n : copy) std::cout << n << ' ';
    std::cout << numbers.size() << std::accumulate(moved.begin(), moved.end(), 0) << std::distance(copy.begin(), std::find(copy.begin(), copy.end(), 8)) << '\n';
    Vector<std::string> words;
    words.emplace(3, 'z');
    words.emplace("text").append("!");
    for (Vector<std::string>::iterator it = words.begin(); it != words.end(); ++it) std::cout << it->size() << *it;
}
