import java.util.*;
import java.util.stream.*;

public class Main {
    enum Suit {
        CLUBS("♣"),
        DIAMONDS("♦"),
        HEARTS("♥"),
        SPADES("♠");
        final String symbol;
        private Suit(String symbol) {
            this.symbol = symbol;
        }
    }

    enum Rank {
        TWO,
        THREE,
        FOUR,
        FIVE,
        SIX,
        SEVEN,
        EIGHT,
        NINE,
        TEN,
        JACK,
        QUEEN,
        KING,
        ACE;
        char letter() {
            return "23456789TJQKA".charAt(ordinal());
        }
    }

    enum Category { HIGH_CARD, PAIR, TWO_PAIR, THREE_OF_A_KIND, STRAIGHT, FLUSH, FULL_HOUSE, FOUR_OF_A_KIND }

    record Card(Rank rank, Suit suit) implements Comparable<Card> {
        private static final Comparator<Card> ORDER =
            Comparator.comparing(Card::rank).thenComparing(Card::suit);

        @Override
        public int compareTo(Card o) {
            return ORDER.compare(this, o);
        }

        @Override
        public String toString() {
            return rank.letter() + suit.symbol;
        }
    }

    static class Deck {
        private final Deque<Card> cards;

        Deck(Random random) {
            List<Card> all = Arrays.stream(Suit.values())
                                 .flatMap(s -> Arrays.stream(Rank.values()).map(r -> new Card(r, s)))
                                 .collect(Collectors.toCollection(ArrayList::new));
            Collections.shuffle(all, random);
            cards = new ArrayDeque<>(all);
        }

        List<Card> deal(int count) {
            return Stream.generate(cards::pop).limit(count).sorted().toList();
        }
    }

    static Category classify(List<Card> hand) {
        Map<Rank, Long> counts = hand.stream().collect(
            Collectors.groupingBy(Card::rank, () -> new EnumMap<>(Rank.class), Collectors.counting()));
        List<Long> shape = new ArrayList<>(counts.values());
        shape.sort(Comparator.reverseOrder());
        if (shape.get(0) == 4)
            return Category.FOUR_OF_A_KIND;
        if (shape.equals(List.of(3L, 2L)))
            return Category.FULL_HOUSE;
        if (hand.stream().map(Card::suit).distinct().count() == 1)
            return Category.FLUSH;
        if (shape.size() == 5 && hand.get(4).rank().ordinal() - hand.get(0).rank().ordinal() == 4)
            return Category.STRAIGHT;
        switch (shape.size()) {
            case 3:
                return shape.get(0) == 3 ? Category.THREE_OF_A_KIND : Category.TWO_PAIR;
            case 4:
                return Category.PAIR;
            default:
                return Category.HIGH_CARD;
        }
    }

    public static void main(String[] args) {
        Random random = new Random(2024L);
        Map<Category, Integer> tally = new TreeMap<>();
        for (int round = 0; round < 60; round++) {
            Deck deck = new Deck(random);
            for (int player = 0; player < 5; player++) {
                List<Card> hand = deck.deal(5);
                Category category = classify(hand);
                if (tally.merge(category, 1, Integer::sum) == 1)
                    System.out.println(hand + " " + category);
            }
        }
        tally.forEach((category, count) -> System.out.printf("%-16s%6.2f%%%n", category, count / 3.0));
    }
}
