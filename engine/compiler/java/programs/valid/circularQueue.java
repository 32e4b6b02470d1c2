import java.util.*;

public class Main {
    interface Buffer<T> {
        void enqueue(T item) throws BufferFullException;
        T dequeue();
    }

    static class BufferFullException extends Exception {}

    static class Ring<T> implements Buffer<T> {
        private final T[] items;
        private int front = -1, rear = -1;

        @SuppressWarnings("unchecked")
        Ring(int size) {
            items = (T[]) new Object[size];
        }

        public void enqueue(T item) throws BufferFullException {
            if ((rear + 1) % items.length == front)
                throw new BufferFullException();
            if (front == -1)
                front = 0;
            items[rear = (rear + 1) % items.length] = item;
        }

        public T dequeue() {
            T item = items[front];
            items[front] = null;
            front = front == rear ? (rear = -1) : (front + 1) % items.length;
            return item;
        }

        public String toString() {
            return Arrays.toString(items);
        }
    }

    public static void main(String[] args) {
        Buffer<Character> ring = new Ring<>(3);
        try {
            for (char c = 'a';; c++) {
                ring.enqueue(c);
                if (c == 'b')
                    System.out.println(ring.dequeue() + 1);
            }
        } catch (BufferFullException e) {
            System.out.println(e + " " + e.getMessage() + " " + ring);
        }
    }
}
