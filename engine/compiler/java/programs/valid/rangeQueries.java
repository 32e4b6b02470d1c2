import java.io.*;
import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    static class SegmentTree<T> {
        private final Object[] tree;
        private final int n;
        private final BinaryOperator<T> combine;
        private final T identity;

        SegmentTree(List<? extends T> values, T identity, BinaryOperator<T> combine) {
            this.n = values.size();
            this.identity = identity;
            this.combine = combine;
            tree = new Object[2 * n];
            for (int i = 0; i < n; i++) tree[n + i] = values.get(i);
            for (int i = n - 1; i > 0; --i) tree[i] = combine.apply(at(i << 1), at(i << 1 | 1));
        }

        @SuppressWarnings("unchecked")
        private T at(int i) {
            return (T) tree[i];
        }

        void update(int p, T value) {
            for (tree[p += n] = value; (p >>= 1) > 0;) tree[p] = combine.apply(at(2 * p), at(2 * p + 1));
        }

        T query(int l, int r) {
            T left = identity, right = identity;
            for (l += n, r += n; l < r; l >>= 1, r >>= 1) {
                if ((l & 1) > 0)
                    left = combine.apply(left, at(l++));
                if ((r & 1) > 0)
                    right = combine.apply(at(--r), right);
            }
            return combine.apply(left, right);
        }
    }

    static class Fenwick {
        long[] sums;

        Fenwick(int n) {
            sums = new long[n + 1];
        }

        void add(int i, long delta) {
            for (i++; i < sums.length; i += i & -i) sums[i] += delta;
        }

        long prefix(int i) {
            long sum = 0;
            for (; i > 0; i -= Integer.lowestOneBit(i)) sum += sums[i];
            return sum;
        }
    }

    static class FastReader {
        BufferedReader br = new BufferedReader(new InputStreamReader(System.in));
        StringTokenizer st;

        String next() {
            while (st == null || !st.hasMoreElements()) {
                try {
                    st = new StringTokenizer(br.readLine());
                } catch (IOException e) {
                    throw new RuntimeException(e);
                }
            }
            return st.nextToken();
        }

        int nextInt() {
            return Integer.parseInt(next());
        }
    }

    public static void main(String[] args) {
        FastReader in = new FastReader();
        PrintWriter out = new PrintWriter(new BufferedOutputStream(System.out));
        int n = in.nextInt();
        List<Integer> values = new ArrayList<>(n);
        Fenwick fenwick = new Fenwick(n);
        for (int i = 0; i < n; i++) {
            values.add(in.nextInt());
            fenwick.add(i, values.get(i));
        }
        var minimum = new SegmentTree<>(values, Integer.MAX_VALUE, Math::min);
        var joined =
            new SegmentTree<String>(values.stream().map(Integer::toHexString).toList(), "", String::concat);
        for (int q = in.nextInt(); q-- > 0;) {
            int l = in.nextInt(), r = in.nextInt();
            out.println(minimum.query(l, r) + " " + (fenwick.prefix(r) - fenwick.prefix(l)) + " "
                + joined.query(l, r));
            minimum.update(l, 0);
        }
        out.close();
    }
}
