import java.util.*;

class Table<K, V> {
    private static final class Entry<K, V> {
        final K key;
        V value;
        Entry<K, V> next;

        Entry(K key, V value) {
            this.key = key;
            this.value = value;
        }
    }

    private Entry<K, V>[] buckets;
    private int size;

    @SuppressWarnings("unchecked")
    Table(int capacity) {
        buckets = (Entry<K, V>[]) new Entry < ?, ? > [capacity];
    }

    private int indexOf(K key) {
        return (key.hashCode() & 0x7fffffff) % buckets.length;
    }

    void put(K key, V value) {
        int index = indexOf(key);
        for (Entry<K, V> e = buckets[index]; e != null; e = e.next)
            if (e.key.equals(key)) {
                e.value = value;
                return;
            }
        Entry<K, V> entry = new Entry<>(key, value);
        entry.next = buckets[index];
        buckets[index] = entry;
        if ((1.0 * ++size) / buckets.length >= 0.7)
            rehash();
    }

    @SuppressWarnings("unchecked")
    private void rehash() {
        var old = buckets;
        buckets = new Entry[old.length * 2 + 1];
        size = 0;
        for (var e : old)
            for (; e != null; e = e.next) put(e.key, e.value);
    }

    V get(K key) {
        for (var e = buckets[indexOf(key)]; e != null; e = e.next)
            if (Objects.equals(e.key, key))
                return e.value;
        return null;
    }

    void print() {
        for (int i = 0; i < buckets.length; i++) {
            if (buckets[i] == null)
                continue;
            System.out.format("%02d:", i);
            for (var e = buckets[i]; e != null; e = e.next) System.out.print(" " + e.key + "=" + e.value);
            System.out.println();
        }
    }
}

class Trie {
    private final Trie[] children = new Trie[26];
    private boolean isWord;

    void insert(String word) {
        Trie node = this;
        for (char c : word.toCharArray()) {
            if (node.children[c - 'a'] == null)
                node.children[c - 'a'] = new Trie();
            node = node.children[c - 'a'];
        }
        node.isWord = true;
    }

    void collect(String prefix, Collection<? super String> out) {
        if (isWord)
            out.add(prefix);
        for (char c = 'a'; c <= 'z'; c++)
            if (children[c - 'a'] != null)
                children[c - 'a'].collect(prefix + c, out);
    }
}

public class Main {
    public static void main(String[] args) {
        Table<String, Integer> table = new Table<>(3);
        Trie trie = new Trie();
        for (String word : "to be or not to be that is the question".split(" ")) {
            Integer count = table.get(word);
            table.put(word, count == null ? 1 : ++count);
            trie.insert(word);
        }
        table.print();
        List<String> words = new Vector<>();
        trie.collect("", words);
        System.out.println(words);
    }
}
