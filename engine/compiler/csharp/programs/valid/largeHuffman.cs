using System;
using System.Collections.Generic;
using System.Linq;

namespace Compression
{
    abstract class Node : IComparable<Node>
    {
        public int Weight { get; protected set; }
        public int CompareTo(Node other) => Weight - other.Weight;
    }

    class Leaf : Node
    {
        public readonly char Symbol;
        public Leaf(char symbol, int weight) { Symbol = symbol; Weight = weight; }
    }

    class Branch : Node
    {
        public readonly Node[] Children;
        public Branch(params Node[] children) { Children = children; Weight = children.Sum(child => child.Weight); }
    }

    class MinHeap<T> where T : IComparable<T>
    {
        private T[] items = new T[2];
        public int Count { get; private set; }

        public void Push(T item)
        {
            if (Count == items.Length) Array.Resize(ref items, Count * 2);
            int index = Count++;
            while (index > 0 && item.CompareTo(items[(index - 1) >> 1]) < 0)
            {
                items[index] = items[(index - 1) >> 1];
                index = (index - 1) >> 1;
            }
            items[index] = item;
        }

        public T Pop()
        {
            T top = items[0], last = items[--Count];
            int index = 0, child;
            while ((child = 2 * index + 1) < Count)
            {
                if (child + 1 < Count && items[child + 1].CompareTo(items[child]) < 0) child++;
                if (last.CompareTo(items[child]) <= 0) break;
                items[index] = items[child];
                index = child;
            }
            items[index] = last;
            items[Count] = default(T);
            return top;
        }
    }

    class Program
    {
        static void AssignCodes(Node node, string prefix, IDictionary<char, string> codes)
        {
            if (node is Leaf) codes[((Leaf)node).Symbol] = prefix;
            else for (int bit = 0; bit < 2; bit++) AssignCodes((node as Branch).Children[bit], prefix + bit, codes);
        }

        static void Main(string[] args)
        {
            const string Text = "this is an example of a huffman tree";
            var heap = new MinHeap<Node>();
            foreach (IGrouping<char, char> group in Text.GroupBy(symbol => symbol)) heap.Push(new Leaf(group.Key, group.Count()));
            while (heap.Count > 1) heap.Push(new Branch(heap.Pop(), heap.Pop()));
            Node root = heap.Pop();

            var codes = new SortedDictionary<char, string>();
            AssignCodes(root, string.Empty, codes);
            foreach (KeyValuePair<char, string> entry in codes) Console.WriteLine("'{0}' {1}", entry.Key, entry.Value);
            string bits = string.Concat(Text.Select(symbol => codes[symbol]));
            Console.WriteLine($"{bits.Length} bits, {(float)bits.Length / (Text.Length * 8):P1}");

            Node cursor = root;
            foreach (char bit in bits)
            {
                cursor = ((Branch)cursor).Children[bit - '0'];
                if (!(cursor is Leaf leaf)) continue;
                Console.Write(leaf.Symbol);
                cursor = root;
            }
            Console.WriteLine();
        }
    }
}
