public class Main {
    static class Holder {
        int value;
        boolean flag;
        double ratio;
        char letter;
        String text;
        long big;
    }

    static void change(int number, Holder holder, int[] array, String text) {
        number++;
        holder.value++;
        array[0]++;
        text += "!";
        holder = new Holder();
    }

    public static void main(String[] args) {
        int number = 1;
        Holder holder = new Holder();
        int[] array = {1};
        String text = "s";
        change(number, holder, array, text);
        System.out.println(number + " " + holder.value + " " + array[0] + text + holder.flag + holder.ratio
            + (int) holder.letter + holder.text + holder.big);
        int x = 10, y = 3;
        x ^= y ^= x ^= y;
        System.out.println(x + " " + y);
        x = x++ * 2 + x--;
        System.out.println(x);
    }
}
