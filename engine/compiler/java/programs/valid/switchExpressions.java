public class Main {
    enum Day { MON, TUE, SAT, SUN }

    static int getHours(Day day) {
        return switch (day) {
            case SAT, SUN -> 0;
            case MON -> {
                int base = 4;
                yield base * 2;
            }
            case TUE -> 6;
        };
    }

    public static void main(String[] args) {
        for (Day day : Day.values()) System.out.println(day + " " + getHours(day));
        int score = 85;
        String grade = switch (score / 10) {
            case 10:
            case 9:
                yield "A";
            case 8:
                score++;
                yield "B";
            default:
                throw new IllegalStateException();
        };
        System.out.println(grade + score);
        System.out.println(switch (grade) {
            case "B" -> 1;
            default -> 2.5;
        });
    }
}
