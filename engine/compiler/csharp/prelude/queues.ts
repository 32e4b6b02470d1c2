function writeTryMethod(name: string): string {
  return `public bool Try${name}(out T result) {
    bool hasItem = Count > 0;
    result = hasItem ? ${name}() : default(T);
    return hasItem;
  }`;
}

export const QUEUES = String.raw`
namespace System.Collections.Generic;

public class Stack<T> : IReadOnlyCollection<T>, ICollection {
  readonly List<T> items = new List<T>();
  int version;
  public Stack(int capacity = 0) { Arguments.RequireNonNegative(capacity, "capacity"); }
  public void TrimExcess() {}
  public Stack(IEnumerable<T> collection) { items.AddRange(collection); }
  public int Count => items.Count;
  public void Push(T item) {
    items.Add(item);
    version++;
  }
  public T Peek() => Count > 0 ? items[Count - 1] : throw new InvalidOperationException("Stack empty.");
  public T Pop() {
    T item = Peek();
    items.RemoveAt(Count - 1);
    version++;
    return item;
  }
  ${writeTryMethod('Peek')}
  ${writeTryMethod('Pop')}
  public void Clear() {
    items.Clear();
    version++;
  }
  public bool Contains(T item) => items.Contains(item);
  public T[] ToArray() => Enumerable.ToArray(this);
  public void CopyTo(T[] array, int arrayIndex) => ToArray().CopyTo(array, arrayIndex);
  public IEnumerator<T> GetEnumerator() {
    for (int index = Count - 1, expectedVersion = version; index >= 0; index--) {
      yield return items[index];
      CollectionErrors.CheckEnumeratorVersion(version, expectedVersion);
    }
  }
}

/// A ring buffer whose length is a power of two.
public class Queue<T> : IReadOnlyCollection<T>, ICollection {
  T[] items = new T[4];
  int head, size, version;
  public Queue(int capacity = 0) { Arguments.RequireNonNegative(capacity, "capacity"); }
  public void TrimExcess() {}
  public Queue(IEnumerable<T> collection) {
    foreach (T item in collection) Enqueue(item);
  }
  int GetSlot(int offset) => (head + offset) & (items.Length - 1);
  public int Count => size;
  public void Enqueue(T item) {
    if (size == items.Length) {
      var resized = new T[2 * size];
      Native.CopyElements(items, head, resized, 0, size - head);
      Native.CopyElements(items, 0, resized, size - head, head);
      (items, head) = (resized, 0);
    }
    items[GetSlot(size++)] = item;
    version++;
  }
  public T Peek() => size > 0 ? items[head] : throw new InvalidOperationException("Queue empty.");
  public T Dequeue() {
    T item = Peek();
    if (!Native.IsValueType<T>()) items[head] = default(T);
    head = GetSlot(1);
    size--;
    version++;
    return item;
  }
  ${writeTryMethod('Peek')}
  ${writeTryMethod('Dequeue')}
  public void Clear() => (items, head, size, version) = (new T[4], 0, 0, version + 1);
  public bool Contains(T item) => Enumerable.Contains(this, item);
  public T[] ToArray() => Enumerable.ToArray(this);
  public void CopyTo(T[] array, int arrayIndex) => ToArray().CopyTo(array, arrayIndex);
  public IEnumerator<T> GetEnumerator() {
    for (int offset = 0, expectedVersion = version; offset < size; offset++) {
      yield return items[GetSlot(offset)];
      CollectionErrors.CheckVersion(version, expectedVersion);
    }
  }
}

/// A heap with four children per node, as in .NET, so that ties come out in the same order.
public class PriorityQueue<TElement, TPriority> {
  const int Arity = 4;
  readonly List<(TElement Element, TPriority Priority)> nodes = new();
  readonly Comparison<TPriority> compare;
  public PriorityQueue(IComparer<TPriority> comparer = null) { compare = Helpers.GetComparison(comparer); }
  public PriorityQueue(int initialCapacity, IComparer<TPriority> comparer = null) : this(comparer) {}
  public PriorityQueue(IEnumerable<(TElement, TPriority)> items, IComparer<TPriority> comparer = null) : this(comparer) {
    nodes.AddRange(items);
    for (int index = (Count - 2) >> 2; index >= 0; index--) SiftDown(nodes[index], index);
  }
  public int Count => nodes.Count;
  public IReadOnlyCollection<(TElement Element, TPriority Priority)> UnorderedItems => nodes.AsReadOnly();
  public void Clear() => nodes.Clear();
  public void Enqueue(TElement element, TPriority priority) {
    var node = (element, priority);
    int index = Count;
    nodes.Add(node);
    for (; index > 0 && compare(priority, nodes[(index - 1) / Arity].Priority) < 0; index = (index - 1) / Arity) nodes[index] = nodes[(index - 1) / Arity];
    nodes[index] = node;
  }
  public TElement Peek() => Count > 0 ? nodes[0].Element : throw new InvalidOperationException("Queue empty.");
  public TElement Dequeue() {
    TElement element = Peek();
    var last = nodes[Count - 1];
    nodes.RemoveAt(Count - 1);
    if (Count > 0) SiftDown(last, 0);
    return element;
  }
  public TElement EnqueueDequeue(TElement element, TPriority priority) {
    if (Count == 0 || compare(priority, nodes[0].Priority) <= 0) return element;
    return DequeueEnqueue(element, priority);
  }
  public TElement DequeueEnqueue(TElement element, TPriority priority) {
    TElement first = Peek();
    SiftDown((element, priority), 0);
    return first;
  }
  public bool TryPeek(out TElement element, out TPriority priority) {
    (element, priority) = Count > 0 ? nodes[0] : default;
    return Count > 0;
  }
  public bool TryDequeue(out TElement element, out TPriority priority) {
    if (!TryPeek(out element, out priority)) return false;
    Dequeue();
    return true;
  }
  void SiftDown((TElement Element, TPriority Priority) node, int index) {
    for (int first = index * Arity + 1; first < Count; first = index * Arity + 1) {
      int least = first;
      for (int child = first + 1; child < first + Arity && child < Count; child++) {
        if (compare(nodes[child].Priority, nodes[least].Priority) < 0) least = child;
      }
      if (compare(node.Priority, nodes[least].Priority) <= 0) break;
      nodes[index] = nodes[least];
      index = least;
    }
    nodes[index] = node;
  }
}

public sealed class LinkedListNode<T>(T value) {
  public T Value { get; set; } = value;
  public LinkedList<T> List { get; internal set; }
  public LinkedListNode<T> Previous { get; internal set; }
  public LinkedListNode<T> Next { get; internal set; }
}

public class LinkedList<T> : ICollection<T>, IReadOnlyCollection<T>, ICollection {
  int version;
  public LinkedList() {}
  public LinkedList(IEnumerable<T> collection) {
    foreach (T item in collection) AddLast(item);
  }
  public int Count { get; private set; }
  public LinkedListNode<T> First { get; private set; }
  public LinkedListNode<T> Last { get; private set; }
  void Join(LinkedListNode<T> previous, LinkedListNode<T> next) {
    if (previous == null) First = next;
    else previous.Next = next;
    if (next == null) Last = previous;
    else next.Previous = previous;
    version++;
  }
  LinkedListNode<T> Link(LinkedListNode<T> previous, LinkedListNode<T> node, LinkedListNode<T> next) {
    if (node.List != null) throw new InvalidOperationException("The LinkedList node already belongs to a LinkedList.");
    Join(previous, node);
    Join(node, next);
    node.List = this;
    Count++;
    return node;
  }
  LinkedListNode<T> RequireOwn(LinkedListNode<T> node) {
    if (node == null) throw new ArgumentNullException("node");
    return node.List == this ? node : throw new InvalidOperationException("The LinkedList node does not belong to current LinkedList.");
  }
  public void AddFirst(LinkedListNode<T> node) => Link(null, node, First);
  public void AddLast(LinkedListNode<T> node) => Link(Last, node, null);
  public void AddBefore(LinkedListNode<T> node, LinkedListNode<T> newNode) => Link(RequireOwn(node).Previous, newNode, node);
  public void AddAfter(LinkedListNode<T> node, LinkedListNode<T> newNode) => Link(RequireOwn(node), newNode, node.Next);
  public LinkedListNode<T> AddFirst(T value) => Link(null, new(value), First);
  public LinkedListNode<T> AddLast(T value) => Link(Last, new(value), null);
  public LinkedListNode<T> AddBefore(LinkedListNode<T> node, T value) => Link(RequireOwn(node).Previous, new(value), node);
  public LinkedListNode<T> AddAfter(LinkedListNode<T> node, T value) => Link(RequireOwn(node), new(value), node.Next);
  void ICollection<T>.Add(T item) => AddLast(item);
  public void Remove(LinkedListNode<T> node) {
    Join(RequireOwn(node).Previous, node.Next);
    (node.List, node.Previous, node.Next) = (null, null, null);
    Count--;
  }
  public bool Remove(T value) {
    LinkedListNode<T> node = Find(value);
    if (node != null) Remove(node);
    return node != null;
  }
  public void RemoveFirst() => Remove(First ?? throw new InvalidOperationException("The LinkedList is empty."));
  public void RemoveLast() => Remove(Last ?? throw new InvalidOperationException("The LinkedList is empty."));
  public void Clear() {
    while (First != null) Remove(First);
  }
  public LinkedListNode<T> Find(T value) {
    LinkedListNode<T> node = First;
    while (node != null && !Helpers.AreEqual(node.Value, value)) node = node.Next;
    return node;
  }
  public LinkedListNode<T> FindLast(T value) {
    LinkedListNode<T> node = Last;
    while (node != null && !Helpers.AreEqual(node.Value, value)) node = node.Previous;
    return node;
  }
  public bool Contains(T value) => Find(value) != null;
  public void CopyTo(T[] array, int index) => this.ToArray().CopyTo(array, index);
  public IEnumerator<T> GetEnumerator() {
    int expectedVersion = version;
    for (LinkedListNode<T> node = First; node != null; node = node.Next) {
      yield return node.Value;
      CollectionErrors.CheckEnumeratorVersion(version, expectedVersion);
    }
  }
}
`;
