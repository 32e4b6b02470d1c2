import java.util.*;

public class Main {
    public static void main(String[] args) {
        Deque<Integer> deque = new ArrayDeque<>();
        for (int n = 0; n < 6; n++) {
            if (n % 2 == 0)
                deque.push(n);
            else
                deque.offerLast(n);
        }
        System.out.println(deque + " " + deque.pop() + deque.pollLast() + deque.peekFirst());
        deque.descendingIterator().forEachRemaining(System.out::print);
        Stack<String> stack = new Stack<>();
        stack.push("a");
        stack.push("b");
        System.out.println(
            stack + stack.peek() + stack.search("a") + stack.pop() + stack.pop() + stack.empty());
        try {
            stack.pop();
        } catch (EmptyStackException e) {
            System.out.println(e);
        }
        Queue<String> queue = new LinkedList<>();
        System.out.println(queue.poll());
        try {
            queue.remove();
        } catch (NoSuchElementException e) {
            System.out.println(e);
        }
        LinkedList<Integer> list = new LinkedList<>(List.of(1, 2, 3, 4));
        list.add(2, 9);
        list.addFirst(0);
        list.remove(1);
        list.removeLast();
        System.out.println(list + " " + list.getLast());
        Vector<Integer> vector = new Vector<>(list);
        for (Enumeration<Integer> e = vector.elements(); e.hasMoreElements();)
            System.out.print(e.nextElement());
        System.out.println();
    }
}
