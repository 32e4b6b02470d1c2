import { writeEach } from '../../classModel/writeRepeated';

/** The item type, the type of its running total, and the type of its average. */
const SUMMABLE_TYPES = [
  ['int', 'double', 'double'],
  ['long', 'long', 'double'],
  ['float', 'double', 'float'],
  ['double', 'double', 'double'],
  ['decimal', 'decimal', 'decimal'],
];

function writeTotals([type, total, average]: string[]): string {
  return `static (${total} Total, int Count) AddUp(IEnumerable<${type}> source) {
      (${total} total, int count) = (0, 0);
      foreach (${type} item in source) (total, count) = (checked(total + item), count + 1);
      return (total, count);
    }
    public static ${type} Sum(this IEnumerable<${type}> source) => ${type === 'int' ? 'AddUpChecked(source)' : `(${type})AddUp(source).Total`};
    public static ${type} Sum<T>(this IEnumerable<T> source, Func<T, ${type}> selector) => source.Select(selector).Sum();
    public static ${average} Average(this IEnumerable<${type}> source) =>
      AddUp(source) is (var total, > 0 and var count) ? (${average})((${type === 'decimal' ? type : 'double'})total / count) : throw CreateEmptyError(false);
    public static ${average} Average<T>(this IEnumerable<T> source, Func<T, ${type}> selector) => source.Select(selector).Average();
    public static ${type}? Sum(this IEnumerable<${type}?> source) => source.OfType<${type}>().Sum();
    public static ${type}? Sum<T>(this IEnumerable<T> source, Func<T, ${type}?> selector) => source.Select(selector).Sum();
    public static ${average}? Average(this IEnumerable<${type}?> source) => source.OfType<${type}>().ToArray() is { Length: > 0 } items ? items.Average() : null;
    public static ${average}? Average<T>(this IEnumerable<T> source, Func<T, ${type}?> selector) => source.Select(selector).Average();`;
}

function writeSearch(name: string): string {
  return `public static T ${name}<T>(this IEnumerable<T> source) => TryGet${name}(source, out T item) ? item : throw CreateEmptyError(false);
    public static T ${name}<T>(this IEnumerable<T> source, Func<T, bool> predicate) =>
      TryGet${name}(source, predicate, out T item) ? item : throw CreateEmptyError(true);
    public static T ${name}OrDefault<T>(this IEnumerable<T> source, T defaultValue = default) => TryGet${name}(source, out T item) ? item : defaultValue;
    public static T ${name}OrDefault<T>(this IEnumerable<T> source, Func<T, bool> predicate, T defaultValue = default) =>
      TryGet${name}(source, predicate, out T item) ? item : defaultValue;`;
}

function writeExtreme([name, sign]: [string, number]): string {
  return `public static T ${name}<T>(this IEnumerable<T> source, IComparer<T> comparer = null) => FindExtreme(source, item => item, comparer, ${sign});
    public static TResult ${name}<T, TResult>(this IEnumerable<T> source, Func<T, TResult> selector) => source.Select(selector).${name}();
    public static T ${name}By<T, TKey>(this IEnumerable<T> source, Func<T, TKey> keySelector, IComparer<TKey> comparer = null) =>
      FindExtreme(source, keySelector, comparer, ${sign});`;
}

export const LINQ = String.raw`
namespace System.Linq;

public static partial class Enumerable {
  static Exception CreateEmptyError(bool hasPredicate) =>
    new InvalidOperationException(hasPredicate ? "Sequence contains no matching element" : "Sequence contains no elements");

  public static IEnumerable<T> Empty<T>() => new T[0];
  public static IEnumerable<T> AsEnumerable<T>(this IEnumerable<T> source) => source;
  public static IEnumerable<T> Repeat<T>(T element, int count) => Range(0, count).Select(_ => element);
  public static IEnumerable<T> Cast<T>(this IEnumerable source) {
    foreach (object item in source) yield return (T)item;
  }
  public static IEnumerable<T> OfType<T>(this IEnumerable source) {
    foreach (object item in source) if (item is T typed) yield return typed;
  }
  public static IEnumerable<T> Where<T>(this IEnumerable<T> source, Func<T, bool> predicate) {
    foreach (T item in source) if (predicate(item)) yield return item;
  }
  public static IEnumerable<T> Where<T>(this IEnumerable<T> source, Func<T, int, bool> predicate) {
    int index = 0;
    foreach (T item in source) if (predicate(item, index++)) yield return item;
  }
  public static IEnumerable<TResult> Select<T, TResult>(this IEnumerable<T> source, Func<T, int, TResult> selector) {
    int index = 0;
    foreach (T item in source) yield return selector(item, index++);
  }
  public static IEnumerable<(int Index, T Item)> Index<T>(this IEnumerable<T> source) => source.Select((item, index) => (index, item));
  public static IEnumerable<TResult> SelectMany<T, TResult>(this IEnumerable<T> source, Func<T, IEnumerable<TResult>> selector) =>
    source.SelectMany(selector, (_, inner) => inner);
  public static IEnumerable<TResult> SelectMany<T, TResult>(this IEnumerable<T> source, Func<T, int, IEnumerable<TResult>> selector) =>
    source.Select(selector).SelectMany(items => items);
  public static IEnumerable<TResult> SelectMany<T, TInner, TResult>(this IEnumerable<T> source, Func<T, IEnumerable<TInner>> collectionSelector, Func<T, TInner, TResult> resultSelector) {
    foreach (T item in source) foreach (TInner inner in collectionSelector(item)) yield return resultSelector(item, inner);
  }
  public static IEnumerable<T> TakeWhile<T>(this IEnumerable<T> source, Func<T, bool> predicate) => source.TakeWhile((item, _) => predicate(item));
  public static IEnumerable<T> TakeWhile<T>(this IEnumerable<T> source, Func<T, int, bool> predicate) {
    int index = 0;
    foreach (T item in source) {
      if (!predicate(item, index++)) yield break;
      yield return item;
    }
  }
  public static IEnumerable<T> SkipWhile<T>(this IEnumerable<T> source, Func<T, bool> predicate) => source.SkipWhile((item, _) => predicate(item));
  public static IEnumerable<T> SkipWhile<T>(this IEnumerable<T> source, Func<T, int, bool> predicate) {
    (int index, bool isSkipping) = (0, true);
    foreach (T item in source) if (!(isSkipping = isSkipping && predicate(item, index++))) yield return item;
  }
  /// Reads the whole source when the result is first enumerated.
  static IEnumerable<TResult> Defer<T, TResult>(IEnumerable<T> source, Func<T[], IEnumerable<TResult>> transform) {
    foreach (TResult item in transform(source.ToArray())) yield return item;
  }
  public static IEnumerable<T> TakeLast<T>(this IEnumerable<T> source, int count) => Defer(source, items => items.Skip(items.Length - count));
  public static IEnumerable<T> SkipLast<T>(this IEnumerable<T> source, int count) => Defer(source, items => items.Take(items.Length - count));
  public static IEnumerable<T> Reverse<T>(this IEnumerable<T> source) => Defer(source, items => items.Select((_, index) => items[^(index + 1)]));
  public static IEnumerable<T> DefaultIfEmpty<T>(this IEnumerable<T> source, T defaultValue = default) =>
    Defer(source, items => items.Length > 0 ? items : new[] { defaultValue });
  public static IEnumerable<T> Concat<T>(this IEnumerable<T> first, IEnumerable<T> second) {
    foreach (T item in first) yield return item;
    foreach (T item in second) yield return item;
  }
  public static IEnumerable<T> Append<T>(this IEnumerable<T> source, T element) => source.Concat(new[] { element });
  public static IEnumerable<T> Prepend<T>(this IEnumerable<T> source, T element) => new[] { element }.Concat(source);
  public static IEnumerable<(TFirst First, TSecond Second)> Zip<TFirst, TSecond>(this IEnumerable<TFirst> first, IEnumerable<TSecond> second) =>
    first.Zip(second, (left, right) => (left, right));
  public static IEnumerable<TResult> Zip<TFirst, TSecond, TResult>(this IEnumerable<TFirst> first, IEnumerable<TSecond> second, Func<TFirst, TSecond, TResult> resultSelector) {
    using var left = first.GetEnumerator();
    using var right = second.GetEnumerator();
    while (left.MoveNext() && right.MoveNext()) yield return resultSelector(left.Current, right.Current);
  }
  public static IEnumerable<(TFirst First, TSecond Second, TThird Third)> Zip<TFirst, TSecond, TThird>(this IEnumerable<TFirst> first, IEnumerable<TSecond> second, IEnumerable<TThird> third) =>
    first.Zip(second).Zip(third, (pair, last) => (pair.First, pair.Second, last));
  public static IEnumerable<T[]> Chunk<T>(this IEnumerable<T> source, int size) {
    if (size < 1) throw new ArgumentOutOfRangeException("size");
    var chunk = new List<T>();
    foreach (T item in source) {
      chunk.Add(item);
      if (chunk.Count < size) continue;
      yield return chunk.ToArray();
      chunk.Clear();
    }
    if (chunk.Count > 0) yield return chunk.ToArray();
  }

  public static List<T> ToList<T>(this IEnumerable<T> source) {
    var list = new List<T>(source);
    list.Capacity = list.Count;
    return list;
  }
  public static T[] ToArray<T>(this IEnumerable<T> source) => new List<T>(source).ToArray();
  public static bool Any<T>(this IEnumerable<T> source) => CountIndexed(source) is >= 0 and int count ? count > 0 : TryGetFirst(source, out _);
  public static bool Any<T>(this IEnumerable<T> source, Func<T, bool> predicate) {
    foreach (T item in source) if (predicate(item)) return true;
    return false;
  }
  public static bool All<T>(this IEnumerable<T> source, Func<T, bool> predicate) => !source.Any(item => !predicate(item));
  public static bool Contains<T>(this IEnumerable<T> source, T value, IEqualityComparer<T> comparer = null) =>
    comparer == null && source is ICollection<T> collection ? collection.Contains(value) : source.Any(item => comparer == null ? Helpers.AreEqual(item, value) : comparer.Equals(item, value));
  public static bool SequenceEqual<T>(this IEnumerable<T> first, IEnumerable<T> second, IEqualityComparer<T> comparer = null) {
    comparer ??= EqualityComparer<T>.Default;
    using var others = second.GetEnumerator();
    return first.All(item => others.MoveNext() && comparer.Equals(item, others.Current)) && !others.MoveNext();
  }
  public static int Count<T>(this IEnumerable<T> source) => source is ICollection<T> collection ? collection.Count : source.Count(_ => true);
  public static int Count<T>(this IEnumerable<T> source, Func<T, bool> predicate) {
    int count = 0;
    foreach (T item in source) if (predicate(item)) count++;
    return count;
  }
  public static long LongCount<T>(this IEnumerable<T> source) => source.Count();
  public static long LongCount<T>(this IEnumerable<T> source, Func<T, bool> predicate) => source.Count(predicate);

  static bool TryGetFirst<T>(IEnumerable<T> source, out T result) {
    using var items = source.GetEnumerator();
    bool hasItem = items.MoveNext();
    result = hasItem ? items.Current : default(T);
    return hasItem;
  }
  static bool TryGetFirst<T>(IEnumerable<T> source, Func<T, bool> predicate, out T result) => TryGetFirst(source.Where(predicate), out result);
  /// A list is searched from its end.
  static bool TryGetLast<T>(IEnumerable<T> source, Func<T, bool> predicate, out T result) =>
    source is IList<T> ? TryGetFirst(source.Reverse(), predicate, out result) : TryGetLast(source.Where(predicate), out result);
  static bool TryGetSingle<T>(IEnumerable<T> source, out T result) => TryGetOnly(source, "element", out result);
  static bool TryGetSingle<T>(IEnumerable<T> source, Func<T, bool> predicate, out T result) => TryGetOnly(source.Where(predicate), "matching element", out result);
  static bool TryGetOnly<T>(IEnumerable<T> source, string noun, out T result) {
    T[] items = source.Take(2).ToArray();
    return items.Length < 2 ? TryGetFirst(items, out result) : throw new InvalidOperationException("Sequence contains more than one " + noun);
  }
  ${writeEach(['First', 'Last', 'Single'], writeSearch)}

  public static T Aggregate<T>(this IEnumerable<T> source, Func<T, T, T> func) {
    using var items = source.GetEnumerator();
    T result = items.MoveNext() ? items.Current : throw CreateEmptyError(false);
    while (items.MoveNext()) result = func(result, items.Current);
    return result;
  }
  public static TTotal Aggregate<T, TTotal>(this IEnumerable<T> source, TTotal seed, Func<TTotal, T, TTotal> func) {
    foreach (T item in source) seed = func(seed, item);
    return seed;
  }
  public static TResult Aggregate<T, TTotal, TResult>(this IEnumerable<T> source, TTotal seed, Func<TTotal, T, TTotal> func, Func<TTotal, TResult> resultSelector) =>
    resultSelector(source.Aggregate(seed, func));
  static int AddUpChecked(IEnumerable<int> source) {
    int total = 0;
    foreach (int item in source) total = checked((int)((double)total + item));
    return total;
  }
  ${writeEach(SUMMABLE_TYPES, writeTotals)}

  static T FindExtreme<T, TKey>(IEnumerable<T> source, Func<T, TKey> getKey, IComparer<TKey> comparer, int sign) {
    Comparison<TKey> compare = Helpers.GetComparison(comparer);
    (T best, TKey bestKey, bool isFound) = (default(T), default(TKey), false);
    foreach (T item in source) {
      TKey key = getKey(item);
      if (key != null && (!isFound || Math.Sign(compare(key, bestKey)) == sign)) (best, bestKey, isFound) = (item, key, true);
    }
    return isFound || best == null ? best : throw CreateEmptyError(false);
  }
  ${writeEach(Object.entries({ Min: -1, Max: 1 }), writeExtreme)}
}
`;
