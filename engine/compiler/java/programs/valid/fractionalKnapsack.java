import java.util.*;

public class Main {
    static class ItemValue {
        Double cost;
        double wt, val;

        public ItemValue(int wt, int val) {
            this.wt = wt;
            this.val = val;
            cost = new Double((double) val / (double) wt);
        }
    }

    public static void main(String[] args) {
        ItemValue[] items = {
            new ItemValue(10, 60), new ItemValue(40, 40), new ItemValue(20, 100), new ItemValue(30, 120)};
        Arrays.sort(items, new Comparator<ItemValue>() {
            @Override
            public int compare(ItemValue o1, ItemValue o2) {
                return o2.cost.compareTo(o1.cost);
            }
        });
        int capacity = 50;
        double total = 0d;
        for (ItemValue i : items) {
            if (capacity - i.wt >= 0) {
                capacity -= i.wt;
                total += i.val;
            } else {
                total += i.val * (capacity / i.wt);
                break;
            }
        }
        System.out.println("Maximum value = " + total);
    }
}
