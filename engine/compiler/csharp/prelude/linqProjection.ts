/**
 * .NET runs the selector of a `Select` over a list only for the items that are used. The sequences
 * here keep their indexes, so that `Skip`, `Take`, `Last` and `ElementAt` pass over items too.
 */
export const LINQ_PROJECTION = String.raw`
namespace System.Linq;

abstract class Projection<T> : IEnumerable<T> {
  /// Returns -1 if the items have no indexes.
  public abstract int CountItems();
  public abstract T GetItem(int index);
  public abstract bool TryGetLast(out T result);
  public abstract IEnumerator<T> GetEnumerator();
  public override string ToString() => Helpers.RefuseSequenceText();
}

sealed class SelectProjection<TSource, T>(IEnumerable<TSource> source, Func<TSource, T> selector) : Projection<T> {
  public override int CountItems() => Enumerable.CountIndexed(source);
  public override T GetItem(int index) => selector(Enumerable.GetIndexed(source, index));
  public override bool TryGetLast(out T result) {
    bool hasItem = Enumerable.TryGetLast(source, out TSource item);
    result = hasItem ? selector(item) : default(T);
    return hasItem;
  }
  public override IEnumerator<T> GetEnumerator() {
    foreach (TSource item in source) yield return selector(item);
  }
}

sealed class IndexedProjection<T>(Func<int> countItems, Func<int, T> getItem) : Projection<T> {
  public override int CountItems() => countItems();
  public override T GetItem(int index) => getItem(index);
  public override bool TryGetLast(out T result) {
    result = countItems() > 0 ? getItem(countItems() - 1) : default(T);
    return countItems() > 0;
  }
  public override IEnumerator<T> GetEnumerator() {
    for (int index = 0; index < countItems(); index++) yield return getItem(index);
  }
}

public static partial class Enumerable {
  /// Returns -1 if the source has no fast access by index.
  internal static int CountIndexed<T>(IEnumerable<T> source) => source switch {
    Projection<T> projection => projection.CountItems(),
    Collections.ObjectModel.ReadOnlyCollection<T> { HasIndexes: false } => -1,
    IList<T> list => list.Count,
    _ => -1,
  };
  internal static T GetIndexed<T>(IEnumerable<T> source, int index) => source is Projection<T> projection ? projection.GetItem(index) : ((IList<T>)source)[index];

  public static IEnumerable<int> Range(int start, int count) => count >= 0 && start + (count - 1L) <= int.MaxValue
    ? new IndexedProjection<int>(() => count, index => start + index)
    : throw new ArgumentOutOfRangeException("count");
  public static IEnumerable<TResult> Select<T, TResult>(this IEnumerable<T> source, Func<T, TResult> selector) => new SelectProjection<T, TResult>(source, selector);
  public static IEnumerable<T> Skip<T>(this IEnumerable<T> source, int count) {
    if (CountIndexed(source) < 0) return source.Where((_, index) => index >= count);
    count = Math.Max(count, 0);
    return new IndexedProjection<T>(() => Math.Max(0, CountIndexed(source) - count), index => GetIndexed(source, index + count));
  }
  public static IEnumerable<T> Take<T>(this IEnumerable<T> source, int count) => CountIndexed(source) < 0
    ? TakeInOrder(source, count)
    : new IndexedProjection<T>(() => Math.Clamp(count, 0, CountIndexed(source)), index => GetIndexed(source, index));
  public static IEnumerable<T> Take<T>(this IEnumerable<T> source, Range range) =>
    Defer(source, items => items.Take(range.End.GetOffset(items.Length)).Skip(range.Start.GetOffset(items.Length)));
  static IEnumerable<T> TakeInOrder<T>(IEnumerable<T> source, int count) {
    if (count <= 0) yield break;
    foreach (T item in source) {
      yield return item;
      if (--count == 0) yield break;
    }
  }
  public static T ElementAt<T>(this IEnumerable<T> source, int index) {
    if (source is IList<T> && CountIndexed(source) >= 0) Arguments.CheckIndex(index, CountIndexed(source));
    return index >= 0 && TryGetFirst(source.Skip(index), out T item) ? item : throw new ArgumentOutOfRangeException("index");
  }
  public static T ElementAtOrDefault<T>(this IEnumerable<T> source, int index) => index < 0 ? default(T) : source.Skip(index).FirstOrDefault();
  internal static bool TryGetLast<T>(IEnumerable<T> source, out T result) {
    if (source is Projection<T> projection) return projection.TryGetLast(out result);
    IList<T> items = source as IList<T> ?? new List<T>(source);
    result = items.Count > 0 ? items[items.Count - 1] : default(T);
    return items.Count > 0;
  }
}
`;
