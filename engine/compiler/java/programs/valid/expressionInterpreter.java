import java.util.*;

public class Main {
    sealed interface Expr {
        <R> R accept(Visitor<R> visitor);
    }
    interface Visitor<R> {
        R visit(Num num);
        R visit(Var var);
        R visit(Binary binary);
    }

    record Num(double value) implements Expr {
        public <R> R accept(Visitor<R> v) {
            return v.visit(this);
        }
    }

    record Var(String name) implements Expr {
        public <R> R accept(Visitor<R> v) {
            return v.visit(this);
        }
    }

    record Binary(char op, Expr left, Expr right) implements Expr {
        public <R> R accept(Visitor<R> v) {
            return v.visit(this);
        }
    }

    static class ParseException extends RuntimeException {
        private static final long serialVersionUID = 1L;

        ParseException(String format, Object... values) {
            super(String.format(format, values));
        }
    }

    static Expr parse(final String text) {
        return new Object() {
            int pos = -1, ch;
            void next() {
                ch = ++pos < text.length() ? text.charAt(pos) : -1;
            }
            boolean eat(int expected) {
                while (ch == ' ') next();
                if (ch != expected)
                    return false;
                next();
                return true;
            }
            Expr parseAll() {
                next();
                Expr e = sum();
                if (pos < text.length())
                    throw new ParseException("Unexpected '%c' at %d", ch, pos);
                return e;
            }
            Expr sum() {
                Expr e = product();
                for (;;) {
                    if (eat('+'))
                        e = new Binary('+', e, product());
                    else if (eat('-'))
                        e = new Binary('-', e, product());
                    else
                        return e;
                }
            }
            Expr product() {
                Expr e = factor();
                while (true) {
                    if (eat('*'))
                        e = new Binary('*', e, factor());
                    else if (eat('/'))
                        e = new Binary('/', e, factor());
                    else
                        return e;
                }
            }
            Expr factor() {
                if (eat('(')) {
                    Expr e = sum();
                    eat(')');
                    return e;
                }
                int start = pos;
                if (Character.isLetter(ch)) {
                    while (Character.isLetter(ch)) next();
                    return new Var(text.substring(start, pos));
                }
                while (ch >= '0' && ch <= '9' || ch == '.') next();
                return new Num(Double.parseDouble(text.substring(start, pos)));
            }
        }.parseAll();
    }

    record Evaluator(Map<String, Double> variables) implements Visitor<Double> {
        public Double visit(Num n) {
            return n.value();
        }

        public Double visit(Var v) {
            return Optional.ofNullable(variables.get(v.name()))
                .orElseThrow(() -> new ParseException("Unknown %s", v));
        }

        public Double visit(Binary b) {
            double l = b.left().accept(this), r = b.right().accept(this);
            return switch (b.op()) {
                case '+' -> l + r;
                case '-' -> l - r;
                case '*' -> l* r;
                default -> l / r;
            };
        }
    }

    public static void main(String[] args) {
        for (String source : List.of("1 + 2 * (x - 0.5)", "x / 0", "y", "2 $ 3")) {
            try {
                Expr e = parse(source);
                System.out.println(e + " = " + e.accept(new Evaluator(Map.of("x", 4.0))));
            } catch (ParseException e) {
                System.out.println(e);
            }
        }
    }
}
