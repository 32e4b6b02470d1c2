import java.io.*;
import java.util.*;
import java.util.function.*;

public class Main {
    enum Opcode { PUSH, ADD, MUL, SUB, DUP, SWAP, JNZ, LOAD, STORE, PRINT, HALT }

    record Instruction(Opcode opcode, String... operands) {}

    static class Machine {
        private final Deque<Long> stack = new ArrayDeque<>();
        private final Map<String, Long> memory = new TreeMap<>();
        private final Map<String, Integer> labels = new HashMap<>();
        private final List<Instruction> program = new ArrayList<>();

        void load(BufferedReader reader) throws IOException {
            for (String line; (line = reader.readLine()) != null;) {
                line = line.replaceAll(";.*", "").strip();
                if (line.isEmpty())
                    continue;
                if (line.endsWith(":")) {
                    labels.put(line.substring(0, line.length() - 1), program.size());
                    continue;
                }
                String[] parts = line.split("\\s+");
                program.add(new Instruction(Opcode.valueOf(parts[0].toUpperCase(Locale.ROOT)),
                    Arrays.copyOfRange(parts, 1, parts.length)));
            }
        }

        private void apply(LongBinaryOperator operator) {
            long right = stack.pop(), left = stack.pop();
            stack.push(operator.applyAsLong(left, right));
        }

        int run() {
            int steps = 0, pc = 0;
        loop:
            while (true) {
                Instruction i = program.get(pc++);
                steps++;
                switch (i.opcode()) {
                    case PUSH -> stack.push(Long.decode(i.operands()[0]));
                    case ADD -> apply(Long::sum);
                    case MUL -> apply(Math::multiplyExact);
                    case SUB -> apply((a, b) -> a - b);
                    case DUP -> stack.push(stack.peek());
                    case SWAP -> {
                        Long a = stack.pop(), b = stack.pop();
                        stack.push(a);
                        stack.push(b);
                    }
                    case JNZ -> {
                        if (stack.pop() != 0)
                            pc = labels.get(i.operands()[0]);
                    }
                    case LOAD -> stack.push(memory.getOrDefault(i.operands()[0], 1L));
                    case STORE -> memory.put(i.operands()[0], stack.pop());
                    case PRINT -> System.out.println(stack.peek() + " " + memory);
                    case HALT -> {
                        break loop;
                    }
                }
            }
            return steps;
        }
    }

    public static void main(String[] args) {
        Machine machine = new Machine();
        try (BufferedReader reader = new BufferedReader(new InputStreamReader(System.in))) {
            machine.load(reader);
            System.out.println(machine.run() + " steps");
        } catch (IOException e) {
            e.printStackTrace();
        }
    }
}
