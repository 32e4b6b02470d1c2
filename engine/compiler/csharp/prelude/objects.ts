import { listIntegers, writeEach } from '../../classModel/writeRepeated';

function writeDelegates(count: number): string {
  const indexes = listIntegers(1, count);
  const typeParameters = indexes.map((index) => `in T${index}`);
  const parameters = writeEach(indexes, (index) => `T${index} arg${index}`, ', ');
  return `public delegate void Action${count > 0 ? `<${typeParameters.join(', ')}>` : ''}(${parameters});
    public delegate TResult Func<${[...typeParameters, 'out TResult'].join(', ')}>(${parameters});`;
}

function writeHashCombination(count: number): string {
  const indexes = listIntegers(1, count);
  const hash = indexes.reduce(
    (previous, index) => `Helpers.CombineHash(${previous}, value${index})`,
    '17',
  );
  return `public static int Combine<${writeEach(indexes, (index) => `T${index}`, ', ')}>(${writeEach(indexes, (index) => `T${index} value${index}`, ', ')}) => ${hash};`;
}

export const OBJECTS = String.raw`
namespace System;

public class Object {
  public virtual string ToString() => Type.RequirePublicName(Native.GetTypeName(Native.RequireArrayClass(this)));
  public virtual bool Equals(object obj) => this == obj;
  public virtual int GetHashCode() => Native.GetIdentityHash(this);
  public Type GetType() => Type.FromClass(Native.GetClassOf(Native.RequireArrayClass(this)));
  protected object MemberwiseClone() => Native.CloneObject(this);
  public static bool Equals(object objA, object objB) => objA == objB || (objA != null && objB != null && objA.Equals(objB));
  public static bool ReferenceEquals(object objA, object objB) => Native.AreSameReference(objA, objB, true);
}

public abstract class ValueType {}

public abstract class Delegate {
  [Library("combineDelegates")] public static extern Delegate Combine(Delegate a, Delegate b);
  [Library("removeDelegate")] public static extern Delegate Remove(Delegate a, Delegate value);
  public Delegate[] GetInvocationList() => Native.ListInvocations(this);
  public override bool Equals(object obj) => obj is Delegate && Native.AreDelegatesEqual(this, obj);
  public override int GetHashCode() => 0;
  public override string ToString() => Helpers.Refuse<string>("Delegate.ToString()");
}

public sealed class Type {
  static readonly HashTable<RuntimeClass, Type> types = Native.CreateHashTable<RuntimeClass, Type>(null, null);
  internal EnumTable EnumTable;
  internal ArrayFactory ArrayFactory;
  readonly RuntimeClass runtimeClass;
  Type(RuntimeClass runtimeClass) { this.runtimeClass = runtimeClass; }
  internal static string RequirePublicName(string name) => name[0] == '?' ? Helpers.Refuse<string>("the name of an internal type of the library") : name;
  string Text => RequirePublicName(runtimeClass.TypeName);
  internal static Type FromClass(RuntimeClass runtimeClass) {
    int slot = types.FindSlot(runtimeClass);
    if (slot < 0) slot = types.AddEntry(runtimeClass, new Type(runtimeClass));
    return types.Values[slot];
  }
  /// That of a generic type names the assemblies of its arguments.
  public string FullName => Text.Contains('\x60') ? Helpers.Refuse<string>("Type.FullName of a generic type") : Text;
  public string Name {
    get {
      int end = Text.IndexOf('[') < 0 ? Text.Length : Text.IndexOf('[');
      string path = Text.Substring(0, end);
      int rankStart = Text.Length;
      while (Text[rankStart - 1] == ']' && "[,".Contains(Text[rankStart - 2])) rankStart = Text.LastIndexOf('[', rankStart - 1);
      return path.Substring(Math.Max(path.LastIndexOf('.'), path.LastIndexOf('+')) + 1) + Text.Substring(rankStart);
    }
  }
  public static TypeCode GetTypeCode(Type type) =>
    type.IsEnum ? Helpers.Refuse<TypeCode>("the TypeCode of an enum") : type.Text == "System." + type.Name && Enum.TryParse(type.Name, out TypeCode code) ? code : TypeCode.Object;
  Type Parent => Native.GetBaseClass(runtimeClass) is RuntimeClass parent ? FromClass(parent) : null;
  bool DerivesFrom(Type type) => Parent != null && (Parent == type || Parent.DerivesFrom(type));
  /// The collections here have base classes that those of .NET lack.
  public Type BaseType => Text.StartsWith("System.Collections.") ? Helpers.Refuse<Type>("the BaseType of " + Text)
    : DerivesFrom(typeof(Enum)) ? typeof(Enum) : Parent;
  public bool IsSubclassOf(Type c) => BaseType != null && (BaseType == c || BaseType.IsSubclassOf(c));
  public bool IsValueType => DerivesFrom(typeof(ValueType)) && this != typeof(Enum);
  public string Namespace => Text.Split('[')[0].LastIndexOf('.') is >= 0 and int end ? Text.Substring(0, end) : null;
  public bool IsArray => Name.EndsWith(']');
  public bool IsPrimitive => !IsEnum && GetTypeCode(this) is >= TypeCode.Boolean and <= TypeCode.Double;
  public bool IsEnum => DerivesFrom(typeof(Enum));
  public override string ToString() => Text;
}

public struct Nullable<T> where T : struct {
  public bool HasValue => this != null;
  public T Value => HasValue ? Native.Reinterpret<T?, T>(this) : throw new InvalidOperationException("Nullable object must have a value.");
  public T GetValueOrDefault() => this ?? default(T);
  public T GetValueOrDefault(T defaultValue) => this ?? defaultValue;
  public override string ToString() => HasValue ? Value.ToString() : "";
  public override bool Equals(object other) => HasValue ? Value.Equals(other) : other == null;
  public override int GetHashCode() => HasValue ? Value.GetHashCode() : 0;
}

public sealed class Lazy<T>(Func<T> valueFactory, bool isThreadSafe = true) {
  T value;
  public override string ToString() => IsValueCreated ? value.ToString() : "Value is not created.";
  public bool IsValueCreated { get; private set; }
  public T Value {
    get {
      if (!IsValueCreated) value = valueFactory();
      IsValueCreated = true;
      return value;
    }
  }
}

public struct HashCode {
  int hash;
  public void Add<T>(T value) { hash = Helpers.CombineHash(hash, value); }
  public int ToHashCode() => hash;
  ${writeEach(listIntegers(1, 8), writeHashCombination)}
}

public interface IDisposable { void Dispose(); }
public interface ICloneable { object Clone(); }
public interface IComparable { int CompareTo(object obj); }
public interface IComparable<in T> { int CompareTo(T other); }
public interface IEquatable<T> { bool Equals(T other); }
public interface IFormatProvider {}
public interface IFormattable { string ToString(string format, IFormatProvider formatProvider); }
public interface IObserver<in T> { void OnNext(T value); void OnError(Exception error); void OnCompleted(); }
public interface IObservable<out T> { IDisposable Subscribe(IObserver<T> observer); }

public class Attribute {}
public enum TypeCode { Empty, Object, DBNull, Boolean, Char, SByte, Byte, Int16, UInt16, Int32, UInt32, Int64, UInt64, Single, Double, Decimal, DateTime, String = 18 }
public class EventArgs { public static readonly EventArgs Empty = new EventArgs(); }
public static class GC { public static void SuppressFinalize(object obj) {} }

public delegate void EventHandler(object sender, EventArgs e);
public delegate void EventHandler<TEventArgs>(object sender, TEventArgs e);
public delegate bool Predicate<in T>(T obj);
public delegate int Comparison<in T>(T x, T y);
public delegate TOutput Converter<in TInput, out TOutput>(TInput input);
${writeEach(listIntegers(0, 8), writeDelegates)}
`;
