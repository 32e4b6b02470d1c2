import java.util.*;

public class Main {
    static class Cell implements Cloneable {
        int row;
        int[] data = {1};

        Cell(int row) {
            this.row = row;
        }

        @Override
        public boolean equals(Object o) {
            if (this == o)
                return true;
            if (o == null || getClass() != o.getClass())
                return false;
            return row == ((Cell) o).row;
        }

        @Override
        public int hashCode() {
            return Objects.hash(row, "cell");
        }

        @Override
        protected Cell clone() throws CloneNotSupportedException {
            return (Cell) super.clone();
        }
    }

    public static void main(String[] args) throws Exception {
        Cell a = new Cell(1), b = a.clone();
        b.data[0] = 9;
        System.out.println((a == b) + " " + a.equals(b) + " " + a.data[0] + " " + a.hashCode());
        Map<Cell, String> names = new HashMap<>();
        names.put(a, "first");
        System.out.println(
            names.get(new Cell(1)) + Objects.equals(null, a) + Objects.requireNonNullElse(null, "fallback"));
        System.out.println(Cell.class.isInstance(b) + " " + Cell.class.getSimpleName());
    }
}
