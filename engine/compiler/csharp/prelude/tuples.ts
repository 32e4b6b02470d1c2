import { listIntegers, writeEach } from '../../classModel/writeRepeated';

const MAX_TUPLE_LENGTH = 8;

function writeTuple(name: 'Tuple' | 'ValueTuple', count: number): string {
  const join = (write: (index: number) => string, separator: string) =>
    writeEach(listIntegers(1, count), write, separator);
  const type = `${name}<${join((index) => `T${index}`, ', ')}>`;
  const isClass = name === 'Tuple';
  return `public ${isClass ? 'class' : 'struct'} ${type} : IEquatable<${type}>, IComparable<${type}>, IComparable {
    ${join((index) => `public ${isClass ? 'readonly' : ''} T${index} Item${index};`, ' ')}
    public ${name}(${join((index) => `T${index} item${index}`, ', ')}) { ${join((index) => `Item${index} = item${index};`, ' ')} }
    public bool Equals(${type} other) => other != null && ${join((index) => `Helpers.AreEqual(Item${index}, other.Item${index})`, ' && ')};
    public override bool Equals(object obj) => obj is ${type} other && Equals(other);
    public override int GetHashCode() => HashCode.Combine(${join((index) => `Item${index}`, ', ')});
    public override string ToString() => "(" + ${join((index) => `Item${index}`, ' + ", " + ')} + ")";
    public int CompareTo(object other) => Helpers.CompareWithObject(this, other);
    public int CompareTo(${type} other) {
      int order = 0;
      ${join((index) => `if (order == 0) order = Helpers.Compare(Item${index}, other.Item${index});`, ' ')}
      return order;
    }
    ${isClass && count > 1 ? `public Value${type} ToValueTuple() => new(${join((index) => `Item${index}`, ', ')});` : ''}
    ${isClass ? `public void Deconstruct(${join((index) => `out T${index} item${index}`, ', ')}) { ${join((index) => `item${index} = Item${index};`, ' ')} }` : ''}
  }
  public static partial class ${name} {
    public static ${type} Create<${join((index) => `T${index}`, ', ')}>(${join((index) => `T${index} item${index}`, ', ')}) => new(${join((index) => `item${index}`, ', ')});
  }`;
}

export const TUPLES = `
namespace System;

${writeEach(listIntegers(2, MAX_TUPLE_LENGTH), (count) => writeTuple('ValueTuple', count))}
${writeEach(listIntegers(1, MAX_TUPLE_LENGTH - 1), (count) => writeTuple('Tuple', count))}
`;
