export const WRAPPER_COLLECTIONS = String.raw`
namespace System.Collections.ObjectModel {
  public class Collection<T>(IList<T> list) : IList<T>, IReadOnlyList<T> {
    public Collection() : this(new List<T>()) {}
    protected IList<T> Items => list;
    protected virtual void InsertItem(int index, T item) => list.Insert(index, item);
    protected virtual void SetItem(int index, T item) => list[index] = item;
    protected virtual void RemoveItem(int index) => list.RemoveAt(index);
    protected virtual void ClearItems() => list.Clear();
    int RequireIndex(int index) {
      Arguments.CheckIndex(index, Count);
      return index;
    }
    public int Count => list.Count;
    public T this[int index] { get => list[index]; set => SetItem(RequireIndex(index), value); }
    public void Add(T item) => InsertItem(Count, item);
    public void Insert(int index, T item) => InsertItem(Arguments.RequirePosition(index, Count, "index"), item);
    public void RemoveAt(int index) => RemoveItem(RequireIndex(index));
    public bool Remove(T item) {
      int index = IndexOf(item);
      if (index >= 0) RemoveItem(index);
      return index >= 0;
    }
    public void Clear() => ClearItems();
    public bool Contains(T item) => list.Contains(item);
    public int IndexOf(T item) => list.IndexOf(item);
    public void CopyTo(T[] array, int index) => list.CopyTo(array, index);
    public IEnumerator<T> GetEnumerator() => list.GetEnumerator();
  }

  public class ReadOnlyDictionary<TKey, TValue>(IDictionary<TKey, TValue> dictionary) : IReadOnlyDictionary<TKey, TValue> {
    public int Count => dictionary.Count;
    public TValue this[TKey key] => dictionary[key];
    public IEnumerable<TKey> Keys => dictionary.Keys;
    public IEnumerable<TValue> Values => dictionary.Values;
    public bool ContainsKey(TKey key) => dictionary.ContainsKey(key);
    public bool TryGetValue(TKey key, out TValue value) => dictionary.TryGetValue(key, out value);
    public IEnumerator<KeyValuePair<TKey, TValue>> GetEnumerator() => dictionary.GetEnumerator();
  }
}

namespace System.Collections {
  public interface IList : ICollection {
    object this[int index] { get; set; }
    int Add(object value);
    void Insert(int index, object value);
    void Remove(object value);
    void RemoveAt(int index);
    void Clear();
    bool Contains(object value);
    int IndexOf(object value);
  }

  public interface IDictionary : ICollection {
    object this[object key] { get; set; }
    ICollection Keys { get; }
    ICollection Values { get; }
    void Add(object key, object value);
    void Remove(object key);
    void Clear();
    bool Contains(object key);
    new IDictionaryEnumerator GetEnumerator();
  }
}
`;

/** The members of `IList` for a type that implements `IList<T>`. */
export const UNTYPED_LIST_MEMBERS = `
  static T RequireItem(object value) => value is T || (value == null && default(T) == null) ? (T)value : Helpers.Refuse<T>("adding another type through IList");
  object IList.this[int index] { get => this[index]; set => this[index] = RequireItem(value); }
  int IList.Add(object value) {
    ((IList<T>)this).Add(RequireItem(value));
    return ((IList<T>)this).Count - 1;
  }
  void IList.Insert(int index, object value) => ((IList<T>)this).Insert(index, RequireItem(value));
  void IList.Remove(object value) => ((IList<T>)this).Remove(RequireItem(value));
  void IList.RemoveAt(int index) => ((IList<T>)this).RemoveAt(index);
  void IList.Clear() => ((IList<T>)this).Clear();
  bool IList.Contains(object value) => ((IList)this).IndexOf(value) >= 0;
  int IList.IndexOf(object value) => value is T || (value == null && default(T) == null) ? ((IList<T>)this).IndexOf((T)value) : -1;`;
