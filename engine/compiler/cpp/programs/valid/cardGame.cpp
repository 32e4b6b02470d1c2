#include <algorithm>
#include <array>
#include <iostream>
#include <random>
#include <string_view>
#include <vector>
#include <functional>
#include <map>

struct Card {
    enum Rank { two, three, four, five, six, seven, eight, nine, ten, jack, queen, king, ace, maxRanks };
    enum Suit { clubs, diamonds, hearts, spades, maxSuits };

    static constexpr std::array allSuits{clubs, diamonds, hearts, spades};

    Rank rank{};
    Suit suit{};

    friend std::ostream &operator<<(std::ostream &out, const Card &card) {
        static constexpr std::string_view ranks{"23456789TJQKA"};
        static constexpr std::array<char, maxSuits> suits{'C', 'D', 'H', 'S'};
        return out << ranks[card.rank] << suits[card.suit];
    }

    int value() const { return rank == ace ? 11 : std::min(rank + 2, 10); }
};

Card::Rank &operator++(Card::Rank &rank) { return rank = static_cast<Card::Rank>(rank + 1); }

namespace Random {
inline std::mt19937 engine{2024};
inline int get(int min, int max) { return std::uniform_int_distribution{min, max}(engine); }
}

class Deck {
    std::array<Card, Card::maxRanks * Card::maxSuits> m_cards{};
    std::size_t m_next{0};

public:
    Deck() {
        std::size_t count{0};
        for (auto suit : Card::allSuits)
            for (auto rank{Card::two}; rank != Card::maxRanks; ++rank) m_cards[count++] = Card{rank, suit};
    }

    void shuffle() {
        std::shuffle(m_cards.begin(), m_cards.end(), Random::engine);
        m_next = 0;
    }

    const Card &deal() { return m_cards[m_next++]; }
};

class Player {
    std::string_view m_name;
    std::vector<std::reference_wrapper<const Card>> m_hand;

public:
    Player(std::string_view name) : m_name{name} {}

    int score() const {
        int total{}, aces{};
        for (const Card &card : m_hand) {
            total += card.value();
            aces += card.rank == Card::ace;
        }
        while (total > 21 && aces--) total -= 10;
        return total;
    }

    int play(Deck &deck, int limit) {
        while (score() < limit) m_hand.push_back(deck.deal());
        std::cout << m_name << ':';
        for (auto card : m_hand) std::cout << ' ' << card.get();
        std::cout << " (" << score() << ")\n";
        return score() > 21 ? 0 : score();
    }
};

enum class Result { win, loss, tie };

int main() {
    Deck deck{};
    std::map<Result, int> tally;
    for (int round{1}; round <= 4; ++round) {
        deck.shuffle();
        const int own{Player{"you"}.play(deck, Random::get(14, 18))};
        const int dealer{Player{"dealer"}.play(deck, 17)};
        ++tally[own > dealer ? Result::win : own < dealer ? Result::loss : Result::tie];
    }
    for (auto [result, count] : tally) std::cout << static_cast<int>(result) << '=' << count << ' ';
}
