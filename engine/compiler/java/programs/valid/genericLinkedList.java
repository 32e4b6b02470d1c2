import java.util.*;
import java.util.stream.*;

class SinglyLinkedList<E> implements Iterable<E> {
    private static class Node<E> {
        E item;
        Node<E> next;

        Node(E item, Node<E> next) {
            this.item = item;
            this.next = next;
        }
    }

    private Node<E> head;
    private int size = 0;

    public void addFirst(E item) {
        head = new Node<>(item, head);
        size++;
    }

    public void addLast(E item) {
        if (head == null) {
            addFirst(item);
            return;
        }
        Node<E> last = head;
        while (last.next != null) last = last.next;
        last.next = new Node<E>(item, null);
        size++;
    }

    public E removeFirst() {
        if (head == null)
            throw new NoSuchElementException("List is empty");
        E item = head.item;
        head = head.next;
        size--;
        return item;
    }

    public void reverse() {
        Node<E> previous = null, current = head, next;
        while (current != null) {
            next = current.next;
            current.next = previous;
            previous = current;
            current = next;
        }
        head = previous;
    }

    public E middle() {
        Node<E> slow = head, fast = head;
        while (fast != null && fast.next != null) {
            slow = slow.next;
            fast = fast.next.next;
        }
        return slow.item;
    }

    public Stream<E> stream() {
        return StreamSupport.stream(spliterator(), false);
    }

    @Override
    public Iterator<E> iterator() {
        return new ListIterator();
    }

    private class ListIterator implements Iterator<E> {
        private Node<E> current = head;

        public boolean hasNext() {
            return current != null;
        }

        public E next() {
            E item = current.item;
            current = current.next;
            return item;
        }

        public void remove() {
            throw new UnsupportedOperationException();
        }
    }

    @Override
    public String toString() {
        StringJoiner joiner = new StringJoiner(" -> ");
        for (E item : this) joiner.add(item.toString());
        return joiner + " (" + size + ")";
    }
}

public class Main {
    public static void main(String[] args) {
        SinglyLinkedList<Double> list = new SinglyLinkedList<>();
        for (double d = 1; d < 4; d += 0.75) list.addLast(d);
        list.addFirst(-1d);
        System.out.println(list);
        list.reverse();
        System.out.println(list + " " + list.middle());
        System.out.println(list.stream().mapToDouble(d -> d).sum());
        try {
            while (true) System.out.print(list.removeFirst().intValue() + " ");
        } catch (NoSuchElementException e) {
            System.out.println(e.getMessage());
        }
    }
}
