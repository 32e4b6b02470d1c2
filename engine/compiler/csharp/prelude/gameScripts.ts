export const GAME_SCRIPTS = String.raw`
namespace Glowsmith {
  public abstract partial class Script {
    // The compiler expects the element in the first field.
    public Element Element { get; } = GameNative.GetConstructingElement();
    readonly List<Coroutine> coroutines = new List<Coroutine>();

    public static void Wait(double seconds) => GameNative.Suspend(seconds);
    public static void WaitFrame() => GameNative.Suspend(0);
    public T GetScript<T>() where T : class => Element.GetScript<T>();

    public Coroutine StartCoroutine(IEnumerable routine) => StartCoroutine(routine.GetEnumerator());
    public Coroutine StartCoroutine(IEnumerator routine) {
      var coroutine = new Coroutine();
      coroutines.RemoveAll(other => other.IsDone);
      coroutines.Add(coroutine);
      IEnumerator<double> delays = coroutine.Run(routine).GetEnumerator();
      if (delays.MoveNext()) GameNative.StartTask(this, ((Iterator<double>)Coroutine.Resume(delays)).Start());
      return coroutine;
    }
    public void StopCoroutine(Coroutine routine) => routine?.Stop();
    public void StopAllCoroutines() => coroutines.ForEach(StopCoroutine);
  }

  public sealed partial class Element {
    Element() {}
    public T GetScript<T>() where T : class {
      foreach (object state in GameNative.ListScriptStates(this)) if (state is T script) return script;
      return null;
    }
    public override string ToString() => Name;
  }

  public sealed class WaitForSeconds(double seconds) { internal double Seconds => seconds; }
  public sealed class WaitUntil(Func<bool> predicate) { internal bool IsMet => predicate(); }

  public sealed class Coroutine {
    internal Coroutine() {}
    public bool IsDone { get; private set; }
    internal void Stop() => IsDone = true;

    /// Yields the seconds to wait. An enumerator that the routine yields runs to its end first.
    internal IEnumerable<double> Run(IEnumerator routine) {
      var routines = new Stack<IEnumerator>();
      routines.Push(routine);
      while (!IsDone && routines.Count > 0) {
        if (!routines.Peek().MoveNext()) {
          routines.Pop();
          continue;
        }
        object request = routines.Peek().Current;
        if (request is WaitForSeconds delay) yield return delay.Seconds;
        else if (request is WaitUntil condition) while (!IsDone && !condition.IsMet) yield return 0;
        else if (request is Coroutine other) while (!IsDone && !other.IsDone) yield return 0;
        else if (request is IEnumerable nested && !(request is string)) routines.Push(nested.GetEnumerator());
        else if (request is IEnumerator steps) routines.Push(steps);
        else yield return 0;
      }
      IsDone = true;
    }

    /// A task first runs in the next frame, when one frame of its first delay has passed.
    internal static IEnumerable<double> Resume(IEnumerator<double> delays) {
      double remainingSeconds = delays.Current - GameNative.GetDeltaTime();
      if (remainingSeconds > 1e-6) yield return remainingSeconds;
      while (delays.MoveNext()) yield return delays.Current;
    }
  }

  static class GameNative {
    public static extern Element GetConstructingElement();
    public static extern object[] ListScriptStates(Element element);
    public static extern void StartTask(Script script, object task);
    public static extern void Suspend(double seconds);
    [Gameplay("getDeltaTime")] public static extern double GetDeltaTime();
  }

  /// A number, a text or a truth value. The runtime's numbers are unboxed, so they test as int.
  public readonly struct GameValue : IEquatable<GameValue> {
    internal readonly object Raw;
    internal GameValue(object raw) { Raw = raw; }
    public bool IsNumber => Raw is int;
    public bool IsText => Raw is string;
    public double Number => IsNumber ? Native.Reinterpret<object, double>(Raw)
      : Raw is string text ? (double.TryParse(text, out double parsed) ? parsed : 0) : Boolean ? 1 : 0;
    public string Text => IsNumber ? Number.ToString() : Raw is bool flag ? (flag ? "true" : "false") : Raw as string ?? "";
    public bool Boolean => Raw is bool flag ? flag : IsNumber ? Number != 0 : Text != "" && Text != "false";
    public static implicit operator GameValue(double value) => new(Native.Reinterpret<double, object>(value));
    public static implicit operator GameValue(string value) => new(value ?? "");
    public static implicit operator GameValue(bool value) => new(value);
    public static implicit operator double(GameValue value) => value.Number;
    public static implicit operator string(GameValue value) => value.Text;
    public static implicit operator bool(GameValue value) => value.Boolean;
    public static bool operator ==(GameValue left, GameValue right) => left.Raw == right.Raw;
    public static bool operator !=(GameValue left, GameValue right) => left.Raw != right.Raw;
    public bool Equals(GameValue other) => this == other;
    public override bool Equals(object obj) => obj is GameValue other && this == other;
    public override int GetHashCode() => Text.GetHashCode();
    public override string ToString() => Text;
  }

  /// A list that blocks and variables share. A change shows in all of them.
  public sealed class GameList : IReadOnlyList<GameValue> {
    internal readonly NativeList Items;
    internal GameList(object items) { Items = Native.Reinterpret<object, NativeList>(items); }
    public GameList() : this(new object[0]) {}
    object[] Array => Native.Reinterpret<NativeList, object[]>(Items);
    public int Count => Items.Length;
    public GameValue this[int index] { get => new(Array[index]); set => Array[index] = Helpers.ExportValue(value); }
    public void Add(object item) => Insert(Count, item);
    public void Insert(int index, object item) {
      Arguments.CheckIndex(index, Count + 1);
      Items.Splice(index, 0, Helpers.ExportValue(item));
    }
    public void RemoveAt(int index) {
      Arguments.CheckIndex(index, Count);
      Items.Splice(index, 1);
    }
    public bool Remove(object item) {
      int index = IndexOf(item);
      if (index >= 0) RemoveAt(index);
      return index >= 0;
    }
    public void Clear() => Items.Length = 0;
    public int IndexOf(object item) => Items.IndexOf(Helpers.ExportValue(item));
    public bool Contains(object item) => IndexOf(item) >= 0;
    public IEnumerator<GameValue> GetEnumerator() => Array[..].Select(item => new GameValue(item)).GetEnumerator();
    public override string ToString() => string.Join(", ", this);
  }

  sealed class NativeList {
    public extern int Length;
    public extern int IndexOf(object item);
    public extern void Splice(int index, int removedCount);
    public extern void Splice(int index, int removedCount, object item);
  }
}

namespace System {
  static partial class Helpers {
    public static void StartCoroutine(Script script, IEnumerator routine) => script.StartCoroutine(routine);
    public static void StartCoroutine(Script script, IEnumerable routine) => script.StartCoroutine(routine);

    // The runtime reuses its vectors, colours and element lists, so they are copied.
    public static Vector3 ImportVector(object raw) => new(AsVector(raw).X, AsVector(raw).Y, AsVector(raw).Z);
    static Vector3 AsVector(object raw) => Native.Reinterpret<object, Vector3>(raw);
    public static Color ImportColor(object raw) => new(AsColor(raw).R, AsColor(raw).G, AsColor(raw).B, AsColor(raw).A);
    static Color AsColor(object raw) => Native.Reinterpret<object, Color>(raw);
    public static Element[] ImportElements(object raw) => Native.Reinterpret<object, Element[]>(raw)[..];
    public static GameList ImportList(object raw) => new(raw);
    public static GameValue ImportValue(object raw) => new(raw);

    public static object ExportVector(Vector3 vector) => vector;
    public static object ExportColor(Color color) => color;
    public static object ExportList(GameList list) => list.Items;
    public static object ExportValue(object value) => value switch {
      GameValue wrapped => wrapped.Raw ?? 0,
      int or bool or string => value,
      // The nearest double to what the float prints as, so that 0.1f is stored as 0.1.
      float number => Native.Reinterpret<double, object>(double.Parse(number.ToString())),
      double or long or uint or ulong or short or ushort or byte or sbyte or decimal => Native.Reinterpret<double, object>(Convert.ToDouble(value)),
      _ => ToText(value),
    };
  }
}
`;
