import { writeEach } from '../../classModel/writeRepeated';

function writePoint([name, type]: string[]): string {
  return `public record struct ${name}(${type} X, ${type} Y) {
    public static ${name} Empty => default;
    public bool IsEmpty => this == Empty;
    ${type === 'int' ? 'public void Offset(int dx, int dy) => (X, Y) = (X + dx, Y + dy);' : 'public static implicit operator PointF(Point p) => new(p.X, p.Y);'}
    public override string ToString() => "{X=" + X + ",${type === 'int' ? '' : ' '}Y=" + Y + "}";
  }`;
}

function writeVector(axes: string[]): string {
  const name = `Vector${axes.length}`;
  const create = (write: (axis: string) => string) => `new(${writeEach(axes, write, ', ')})`;
  return `public record struct ${name}(${writeEach(axes, (axis) => `float ${axis}`, ', ')}) {
    public ${name}(float value) : this(${writeEach(axes, () => 'value', ', ')}) {}
    public static ${name} Zero => default;
    public static ${name} One => new(1);
    ${writeEach(axes, (unit) => `public static ${name} Unit${unit} => ${create((axis) => (axis === unit ? '1' : '0'))};`)}
    ${writeEach(['+', '-', '*', '/'], (operator) => `public static ${name} operator ${operator}(${name} a, ${name} b) => ${create((axis) => `a.${axis} ${operator} b.${axis}`)};`)}
    public static ${name} operator -(${name} a) => Zero - a;
    public static ${name} operator *(${name} a, float factor) => a * new ${name}(factor);
    public static ${name} operator *(float factor, ${name} a) => a * factor;
    public static ${name} operator /(${name} a, float divisor) => a / new ${name}(divisor);
    public static float Dot(${name} a, ${name} b) => ${writeEach(axes, (axis) => `a.${axis} * b.${axis}`, ' + ')};
    public float LengthSquared() => Dot(this, this);
    public float Length() => MathF.Sqrt(LengthSquared());
    public static float Distance(${name} a, ${name} b) => (a - b).Length();
    public static ${name} Normalize(${name} value) => value / value.Length();
    ${axes.length === 3 ? 'public static Vector3 Cross(Vector3 a, Vector3 b) => new(a.Y * b.Z - a.Z * b.Y, a.Z * b.X - a.X * b.Z, a.X * b.Y - a.Y * b.X);' : ''}
    public override string ToString() => "<" + ${axes.join(' + ", " + ')} + ">";
  }`;
}

/** For console programs. A game has the vectors of the gameplay API. */
export function writeGeometry(): string {
  return `
namespace System.Drawing {
  ${writeEach(Object.entries({ Point: 'int', PointF: 'float' }), writePoint)}
}

namespace System.Numerics {
  ${writeVector(['X', 'Y'])}
  ${writeVector(['X', 'Y', 'Z'])}
}
`;
}
