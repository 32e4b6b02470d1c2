using System;
using System.Collections.Generic;
using System.Linq;

public interface ISorter<T>
{
    void Sort(T[] items, IComparer<T> comparer);
}

public class QuickSorter<T> : ISorter<T>
{
    public void Sort(T[] items, IComparer<T> comparer) => Sort(items, comparer, 0, items.Length - 1);

    private static void Sort(T[] items, IComparer<T> comparer, int left, int right)
    {
        if (left >= right) return;
        var pivot = items[left + (right - left) / 2];
        int i = left, j = right;
        while (i <= j)
        {
            while (comparer.Compare(items[i], pivot) < 0) i++;
            while (comparer.Compare(items[j], pivot) > 0) j--;
            if (i <= j) (items[i], items[j]) = (items[j--], items[i++]);
        }
        Sort(items, comparer, left, j);
        Sort(items, comparer, i, right);
    }
}

public class MergeSorter<T> : ISorter<T>
{
    public void Sort(T[] items, IComparer<T> comparer)
    {
        if (items.Length <= 1) return;
        var (left, right) = (items.Take(items.Length / 2).ToArray(), items.Skip(items.Length / 2).ToArray());
        Sort(left, comparer);
        Sort(right, comparer);
        for (int target = 0, l = 0, r = 0; target < items.Length; target++)
            items[target] = r == right.Length || (l < left.Length && comparer.Compare(left[l], right[r]) <= 0) ? left[l++] : right[r++];
    }
}

public class ShellSorter<T> : ISorter<T>
{
    public void Sort(T[] items, IComparer<T> comparer)
    {
        for (var gap = items.Length / 2; gap > 0; gap /= 2)
        {
            for (var i = gap; i < items.Length; i++)
            {
                for (var j = i; j >= gap && comparer.Compare(items[j - gap], items[j]) > 0; j -= gap)
                {
                    T swapped = items[j];
                    items[j] = items[j - gap];
                    items[j - gap] = swapped;
                }
            }
        }
    }
}

public class CountingComparer<T> : Comparer<T>
{
    public int Count { get; private set; }

    public override int Compare(T x, T y)
    {
        Count++;
        return Default.Compare(x, y);
    }
}

public static class Program
{
    static void Race<T>(IReadOnlyList<T> input)
    {
        foreach (var sorter in new ISorter<T>[] { new QuickSorter<T>(), new MergeSorter<T>(), new ShellSorter<T>() })
        {
            T[] items = input.ToArray();
            var comparer = new CountingComparer<T>();
            sorter.Sort(items, comparer);
            Console.WriteLine("{0,-14}{1,5} {2} {3}", sorter.GetType().Name, comparer.Count, items.SequenceEqual(input.OrderBy(x => x)), items[items.Length / 2]);
        }
    }

    public static int Main()
    {
        var random = new Random(7);
        Race(Enumerable.Range(0, 200).Select(_ => random.Next(1000)).ToList());
        Race(Enumerable.Range(0, 50).Select(_ => Math.Round(random.NextDouble(), 4)).ToArray());
        Race("the Quick brown fox jumps over The lazy dog".Split(' '));
        return 0;
    }
}
