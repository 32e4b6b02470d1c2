import java.util.*;

public class Main {
    static class Resource implements AutoCloseable {
        final String name;

        Resource(String name) {
            this.name = name;
            System.out.println("open " + name);
        }

        @Override
        public void close() {
            System.out.println("close " + name);
            if (name.equals("bad"))
                throw new IllegalStateException("close failed");
        }
    }

    public static void main(String[] args) {
        try (Resource a = new Resource("a"); var b = new Resource("bad")) {
            throw new RuntimeException("body failed");
        } catch (Exception e) {
            System.out.println(e.getMessage() + " " + Arrays.toString(e.getSuppressed()));
        } finally {
            System.out.println("done");
        }
        Resource shared = new Resource("shared");
        try (shared; Resource none = null) {
            System.out.println("inside");
        }
    }
}
