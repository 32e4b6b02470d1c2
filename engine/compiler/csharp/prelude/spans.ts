function writeSharedMembers(name: string): string {
  return `internal readonly T[] items;
    internal readonly int start;
    public int Length { get; }
    public ${name}(T[] items) : this(items, 0, items?.Length ?? 0) {}
    public ${name}(T[] items, int start, int length) {
      if (start < 0 || length < 0 || start > (items?.Length ?? 0) - length) throw new ArgumentOutOfRangeException();
      this.items = items;
      this.start = start;
      Length = length;
    }
    public static ${name}<T> Empty => default;
    public static implicit operator ${name}<T>(T[] items) => new(items);
    public bool IsEmpty => Length == 0;
    int GetSlot(int index) => index >= 0 && index < Length ? start + index : throw new IndexOutOfRangeException();
    public ${name}<T> this[Range range] => Slice(range.Start.GetOffset(Length), range.End.GetOffset(Length) - range.Start.GetOffset(Length));
    public ${name}<T> Slice(int start) => Slice(start, Length - start);
    public ${name}<T> Slice(int start, int length) =>
      start >= 0 && start <= Length - length ? new(items, this.start + start, length) : throw new ArgumentOutOfRangeException();
    public T[] ToArray() => IsEmpty ? new T[0] : items[start..(start + Length)];
    public void CopyTo(Span<T> destination) {
      if (Length > destination.Length) throw new ArgumentException("Destination is too short.", "destination");
      if (Length > 0) Array.Copy(items, start, destination.items, destination.start, Length);
    }
    public int IndexOf(T value) => IsEmpty ? -1 : Math.Max(-1, Array.IndexOf(items, value, start, Length) - start);
    public int LastIndexOf(T value) => Array.LastIndexOf(ToArray(), value);
    public bool Contains(T value) => IndexOf(value) >= 0;
    public bool SequenceEqual(ReadOnlySpan<T> other) => Enumerable.SequenceEqual(ToArray(), other.ToArray());
    public bool StartsWith(ReadOnlySpan<T> value) => value.Length <= Length && Slice(0, value.Length).SequenceEqual(value);
    public bool EndsWith(ReadOnlySpan<T> value) => value.Length <= Length && Slice(Length - value.Length).SequenceEqual(value);
    public IEnumerator<T> GetEnumerator() {
      for (int index = 0; index < Length; index++) yield return this[index];
    }
    public override string ToString() =>
      Native.IsSubtype<T, char>() ? string.Concat(ToArray()) : "System.${name}<" + typeof(T).Name + ">[" + Length + "]";`;
}

/** A span is a view of an array. The span of a string views a copy, since no string changes. */
export const SPANS = String.raw`
namespace System;

public readonly struct Span<T> {
  ${writeSharedMembers('Span')}
  public T this[int index] { get => items[GetSlot(index)]; set => items[GetSlot(index)] = value; }
  public T this[Index index] { get => this[index.GetOffset(Length)]; set => this[index.GetOffset(Length)] = value; }
  public static implicit operator ReadOnlySpan<T>(Span<T> span) => new(span.items, span.start, span.Length);
  public void Fill(T value) => Array.Fill(items ?? new T[0], value, start, Length);
  public void Clear() => Fill(default(T));
  public void Reverse() => Array.Reverse(items ?? new T[0], start, Length);
  public void Sort() => Array.Sort(items ?? new T[0], start, Length);
}

public readonly struct ReadOnlySpan<T> {
  ${writeSharedMembers('ReadOnlySpan')}
  public T this[int index] => items[GetSlot(index)];
  public T this[Index index] => this[index.GetOffset(Length)];
}

public static class Buffer {
  /// Copies whole elements between arrays of one type.
  public static void BlockCopy<T>(T[] src, int srcOffset, T[] dst, int dstOffset, int count) {
    int size = default(T) is byte ? 1 : BitConverter.GetBytes(default(T)).Length;
    if (srcOffset % size != 0 || dstOffset % size != 0 || count % size != 0) Native.ThrowFault("unsupported", "Buffer.BlockCopy of a part of an element");
    Array.Copy(src, srcOffset / size, dst, dstOffset / size, count / size);
  }
}

public static class MemoryExtensions {
  public static Span<T> AsSpan<T>(this T[] items, int start = 0) => new Span<T>(items).Slice(start);
  public static Span<T> AsSpan<T>(this T[] items, int start, int length) => new(items, start, length);
  public static ReadOnlySpan<char> AsSpan(this string text, int start = 0) => new ReadOnlySpan<char>(text?.ToCharArray()).Slice(start);
  public static ReadOnlySpan<char> AsSpan(this string text, int start, int length) => new(text?.ToCharArray(), start, length);
  public static ReadOnlySpan<char> Trim(this ReadOnlySpan<char> span) => span.ToString().Trim();
}
`;
