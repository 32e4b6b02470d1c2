#include <iostream>
using namespace std;

enum Day { Monday = 1, Tuesday, Sunday = 7 };
enum class Suit : char { Hearts = 'H', Spades = 'S' };
typedef enum { Off, On } State;
ostream &operator<<(ostream &out, Suit suit) { return out << (suit == Suit::Hearts ? "hearts" : "spades"); }
int main() {
    Day day = Day(Monday + 1);
    State state = On;
    switch (day) {
        case Monday: cout << "first "; break;
        case Tuesday: cout << "second ";
        default: cout << "fell ";
    }
    cout << day << state << Suit::Spades << static_cast<char>(Suit::Hearts) << sizeof(Suit) << (Sunday > day) << endl;
}
