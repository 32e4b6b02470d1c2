struct Counter {
    int count;
    void increment() const {
        count++;
    }
};
int main() {}
