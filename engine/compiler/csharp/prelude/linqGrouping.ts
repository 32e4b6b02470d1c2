import { writeEach } from '../../classModel/writeRepeated';

function writeOrdering([suffix, isDescending]: [string, boolean]): string {
  return `public static IOrderedEnumerable<T> Order${suffix}<T>(this IEnumerable<T> source, IComparer<T> comparer = null) => source.OrderBy${suffix}(item => item, comparer);
    public static IOrderedEnumerable<T> OrderBy${suffix}<T, TKey>(this IEnumerable<T> source, Func<T, TKey> keySelector, IComparer<TKey> comparer = null) =>
      new OrderedSequence<T>(source, null).CreateOrderedEnumerable(keySelector, comparer, ${isDescending});
    public static IOrderedEnumerable<T> ThenBy${suffix}<T, TKey>(this IOrderedEnumerable<T> source, Func<T, TKey> keySelector, IComparer<TKey> comparer = null) =>
      source.CreateOrderedEnumerable(keySelector, comparer, ${isDescending});`;
}

export const LINQ_GROUPING = String.raw`
namespace System.Linq;

public interface IOrderedEnumerable<T> : IEnumerable<T> {
  IOrderedEnumerable<T> CreateOrderedEnumerable<TKey>(Func<T, TKey> keySelector, IComparer<TKey> comparer, bool descending);
}
public interface IGrouping<out TKey, out T> : IEnumerable<T> { TKey Key { get; } }
public interface ILookup<TKey, T> : IEnumerable<IGrouping<TKey, T>> {
  int Count { get; }
  IEnumerable<T> this[TKey key] { get; }
  bool Contains(TKey key);
}

/// Sorts the indexes of the items, so that each key is computed once.
sealed class OrderedSequence<T>(IEnumerable<T> source, Func<T[], Comparison<int>> createComparison) : IOrderedEnumerable<T> {
  public override string ToString() => Helpers.RefuseSequenceText();
  public IOrderedEnumerable<T> CreateOrderedEnumerable<TKey>(Func<T, TKey> keySelector, IComparer<TKey> comparer, bool descending) =>
    new OrderedSequence<T>(source, items => {
      Comparison<int> compareEarlierKeys = createComparison?.Invoke(items);
      Comparison<TKey> compare = Helpers.GetComparison(comparer);
      var keys = new TKey[items.Length];
      for (int index = 0; index < keys.Length; index++) keys[index] = keySelector(items[index]);
      return (first, second) => {
        int order = compareEarlierKeys?.Invoke(first, second) ?? 0;
        return order != 0 ? order : descending ? compare(keys[second], keys[first]) : compare(keys[first], keys[second]);
      };
    });
  public IEnumerator<T> GetEnumerator() {
    T[] items = source.ToArray();
    var indexes = new int[items.Length];
    for (int index = 0; index < indexes.Length; index++) indexes[index] = index;
    Comparison<int> compare = createComparison(items);
    try {
      Native.SortStable(indexes, 0, indexes.Length, compare);
    } catch (Exception exception) {
      throw Sorting.CreateComparisonError(exception);
    }
    foreach (int index in indexes) yield return items[index];
  }
}

sealed class Grouping<TKey, T>(TKey key) : List<T>, IGrouping<TKey, T> {
  public TKey Key => key;
}

sealed class Lookup<TKey, T>(IEqualityComparer<TKey> comparer) : ILookup<TKey, T> {
  readonly HashTable<TKey, Grouping<TKey, T>> table = Helpers.CreateTable<TKey, Grouping<TKey, T>>(comparer);
  public int Count => table.Count;
  public bool Contains(TKey key) => table.FindSlot(key) >= 0;
  public IEnumerable<T> this[TKey key] => Contains(key) ? table.Values[table.FindSlot(key)] : Enumerable.Empty<T>();
  public void Add(TKey key, T item) {
    int slot = table.FindSlot(key);
    if (slot < 0) slot = table.AddEntry(key, new Grouping<TKey, T>(key));
    table.Values[slot].Add(item);
  }
  public IEnumerator<IGrouping<TKey, T>> GetEnumerator() => new ArrayEnumerator<Grouping<TKey, T>>(table.Values);
}

public static partial class Enumerable {
  ${writeEach(Object.entries({ '': false, Descending: true }), writeOrdering)}

  public static ILookup<TKey, T> ToLookup<T, TKey>(this IEnumerable<T> source, Func<T, TKey> keySelector, IEqualityComparer<TKey> comparer = null) =>
    source.ToLookup(keySelector, item => item, comparer);
  public static ILookup<TKey, TElement> ToLookup<T, TKey, TElement>(this IEnumerable<T> source, Func<T, TKey> keySelector, Func<T, TElement> elementSelector, IEqualityComparer<TKey> comparer = null) {
    var lookup = new Lookup<TKey, TElement>(comparer);
    foreach (T item in source) lookup.Add(keySelector(item), elementSelector(item));
    return lookup;
  }
  public static IEnumerable<IGrouping<TKey, T>> GroupBy<T, TKey>(this IEnumerable<T> source, Func<T, TKey> keySelector, IEqualityComparer<TKey> comparer = null) =>
    source.GroupBy(keySelector, item => item, comparer);
  public static IEnumerable<IGrouping<TKey, TElement>> GroupBy<T, TKey, TElement>(this IEnumerable<T> source, Func<T, TKey> keySelector, Func<T, TElement> elementSelector, IEqualityComparer<TKey> comparer = null) {
    foreach (var group in source.ToLookup(keySelector, elementSelector, comparer)) yield return group;
  }
  public static IEnumerable<TResult> GroupBy<T, TKey, TResult>(this IEnumerable<T> source, Func<T, TKey> keySelector, Func<TKey, IEnumerable<T>, TResult> resultSelector) =>
    source.GroupBy(keySelector).Select(group => resultSelector(group.Key, group));
  public static IEnumerable<TResult> GroupBy<T, TKey, TElement, TResult>(this IEnumerable<T> source, Func<T, TKey> keySelector, Func<T, TElement> elementSelector, Func<TKey, IEnumerable<TElement>, TResult> resultSelector) =>
    source.GroupBy(keySelector, elementSelector).Select(group => resultSelector(group.Key, group));
  public static IEnumerable<KeyValuePair<TKey, int>> CountBy<T, TKey>(this IEnumerable<T> source, Func<T, TKey> keySelector) =>
    source.GroupBy(keySelector, (key, items) => KeyValuePair.Create(key, items.Count()));
  public static IEnumerable<TResult> GroupJoin<TOuter, TInner, TKey, TResult>(this IEnumerable<TOuter> outer, IEnumerable<TInner> inner, Func<TOuter, TKey> outerKeySelector, Func<TInner, TKey> innerKeySelector, Func<TOuter, IEnumerable<TInner>, TResult> resultSelector) {
    var lookup = inner.ToLookup(innerKeySelector);
    foreach (TOuter item in outer) {
      TKey key = outerKeySelector(item);
      yield return resultSelector(item, key == null ? Empty<TInner>() : lookup[key]);
    }
  }
  public static IEnumerable<TResult> Join<TOuter, TInner, TKey, TResult>(this IEnumerable<TOuter> outer, IEnumerable<TInner> inner, Func<TOuter, TKey> outerKeySelector, Func<TInner, TKey> innerKeySelector, Func<TOuter, TInner, TResult> resultSelector) =>
    outer.GroupJoin(inner, outerKeySelector, innerKeySelector, (item, matches) => matches.Select(match => resultSelector(item, match))).SelectMany(results => results);

  public static Dictionary<TKey, TValue> ToDictionary<TKey, TValue>(this IEnumerable<KeyValuePair<TKey, TValue>> source) => new(source);
  public static Dictionary<TKey, T> ToDictionary<T, TKey>(this IEnumerable<T> source, Func<T, TKey> keySelector, IEqualityComparer<TKey> comparer = null) =>
    source.ToDictionary(keySelector, item => item, comparer);
  public static Dictionary<TKey, TValue> ToDictionary<T, TKey, TValue>(this IEnumerable<T> source, Func<T, TKey> keySelector, Func<T, TValue> elementSelector, IEqualityComparer<TKey> comparer = null) =>
    new(source.Select(item => KeyValuePair.Create(keySelector(item), elementSelector(item))), comparer);
  public static HashSet<T> ToHashSet<T>(this IEnumerable<T> source, IEqualityComparer<T> comparer = null) => new(source, comparer);
  public static IEnumerable<T> Distinct<T>(this IEnumerable<T> source, IEqualityComparer<T> comparer = null) => source.DistinctBy(item => item, comparer);
  public static IEnumerable<T> DistinctBy<T, TKey>(this IEnumerable<T> source, Func<T, TKey> keySelector, IEqualityComparer<TKey> comparer = null) {
    var seen = new HashSet<TKey>(comparer);
    foreach (T item in source) if (seen.Add(keySelector(item))) yield return item;
  }
  public static IEnumerable<T> Union<T>(this IEnumerable<T> first, IEnumerable<T> second, IEqualityComparer<T> comparer = null) => first.Concat(second).Distinct(comparer);
  public static IEnumerable<T> UnionBy<T, TKey>(this IEnumerable<T> first, IEnumerable<T> second, Func<T, TKey> keySelector) => first.Concat(second).DistinctBy(keySelector);
  public static IEnumerable<T> IntersectBy<T, TKey>(this IEnumerable<T> first, IEnumerable<TKey> second, Func<T, TKey> keySelector) {
    var remaining = second.ToHashSet();
    foreach (T item in first) if (remaining.Remove(keySelector(item))) yield return item;
  }
  public static IEnumerable<T> ExceptBy<T, TKey>(this IEnumerable<T> first, IEnumerable<TKey> second, Func<T, TKey> keySelector) {
    var seen = second.ToHashSet();
    foreach (T item in first) if (seen.Add(keySelector(item))) yield return item;
  }
  public static Dictionary<TKey, TValue> ToDictionary<TKey, TValue>(this IEnumerable<(TKey Key, TValue Value)> source) => source.ToDictionary(pair => pair.Key, pair => pair.Value);
  public static IEnumerable<T> Intersect<T>(this IEnumerable<T> first, IEnumerable<T> second, IEqualityComparer<T> comparer = null) {
    var remaining = second.ToHashSet(comparer);
    foreach (T item in first) if (remaining.Remove(item)) yield return item;
  }
  public static IEnumerable<T> Except<T>(this IEnumerable<T> first, IEnumerable<T> second, IEqualityComparer<T> comparer = null) {
    var seen = second.ToHashSet(comparer);
    foreach (T item in first) if (seen.Add(item)) yield return item;
  }
}
`;
