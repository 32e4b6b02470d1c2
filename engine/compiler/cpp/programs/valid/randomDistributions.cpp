#include <iostream>
#include <random>

int main() {
    std::seed_seq seeds{1, 2, 3};
    std::mt19937 narrow(seeds);
    std::mt19937_64 wide(7);
    std::minstd_rand small(7);
    std::normal_distribution<> normal(5, 2);
    std::discrete_distribution<> weighted({1, 3, 6});
    for (int i = 0; i < 4; i++)
        std::cout << narrow() << ' ' << wide() << ' ' << std::uniform_int_distribution<>(1, 100)(wide) << ' ' << std::uniform_real_distribution<>()(wide) << ' '
                  << std::uniform_real_distribution<float>()(small) << ' ' << normal(narrow) << ' ' << weighted(small) << ' '
                  << std::bernoulli_distribution(0.3)(narrow) << ' ' << std::exponential_distribution<>(2)(wide) << '\n';
}
