import java.util.*;
import java.util.stream.*;

abstract class HuffmanTree implements Comparable<HuffmanTree> {
    public final int frequency;

    public HuffmanTree(int freq) {
        frequency = freq;
    }

    public int compareTo(HuffmanTree tree) {
        return frequency - tree.frequency;
    }
}

class HuffmanLeaf extends HuffmanTree {
    public final char value;

    public HuffmanLeaf(int freq, char val) {
        super(freq);
        value = val;
    }
}

class HuffmanNode extends HuffmanTree {
    public final HuffmanTree left, right;

    public HuffmanNode(HuffmanTree l, HuffmanTree r) {
        super(l.frequency + r.frequency);
        left = l;
        right = r;
    }
}

public class Main {
    static final Map<Character, String> CODES = new HashMap<>();

    static HuffmanTree buildTree(int[] frequencies) {
        PriorityQueue<HuffmanTree> trees = new PriorityQueue<HuffmanTree>();
        for (int i = 0; i < frequencies.length; i++)
            if (frequencies[i] > 0)
                trees.offer(new HuffmanLeaf(frequencies[i], (char) i));
        assert trees.size() > 0 : "empty";
        while (trees.size() > 1) trees.offer(new HuffmanNode(trees.poll(), trees.poll()));
        return trees.poll();
    }

    static void collectCodes(HuffmanTree tree, StringBuffer prefix) {
        if (tree instanceof HuffmanLeaf) {
            HuffmanLeaf leaf = (HuffmanLeaf) tree;
            System.out.println(leaf.value + "\t" + leaf.frequency + "\t" + prefix);
            CODES.put(leaf.value, prefix.toString());
        } else if (tree instanceof HuffmanNode) {
            HuffmanNode node = (HuffmanNode) tree;
            prefix.append('0');
            collectCodes(node.left, prefix);
            prefix.deleteCharAt(prefix.length() - 1);
            prefix.append('1');
            collectCodes(node.right, prefix);
            prefix.deleteCharAt(prefix.length() - 1);
        }
    }

    static String decode(HuffmanTree root, String bits) {
        String text = "";
        HuffmanTree at = root;
        for (char bit : bits.toCharArray()) {
            at = bit == '0' ? ((HuffmanNode) at).left : ((HuffmanNode) at).right;
            if (at instanceof HuffmanLeaf leaf) {
                text += leaf.value;
                at = root;
            }
        }
        return text;
    }

    public static void main(String[] args) {
        String test = "this is an example for huffman encoding";
        int[] frequencies = new int[256];
        for (char c : test.toCharArray()) frequencies[c]++;
        HuffmanTree tree = buildTree(frequencies);
        collectCodes(tree, new StringBuffer());
        String bits = test.chars().mapToObj(c -> CODES.get((char) c)).collect(Collectors.joining());
        System.out.println(CODES);
        System.out.printf("%d bits, %.1f%%: %s%n", bits.length(), 100f * bits.length() / (8 * test.length()),
            decode(tree, bits));
    }
}
