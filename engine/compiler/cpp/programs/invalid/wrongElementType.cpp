#include <vector>
int main() {
    std::vector<int> counts;
    counts.push_back("one");
}
