import { writeEach } from '../../classModel/writeRepeated';

const DIRECTIONS = Object.entries({
  Zero: '0, 0, 0',
  One: '1, 1, 1',
  Right: '1, 0, 0',
  Left: '-1, 0, 0',
  Up: '0, 1, 0',
  Down: '0, -1, 0',
  Forward: '0, 0, -1',
  Back: '0, 0, 1',
});

const COLORS = Object.entries({
  White: '1, 1, 1',
  Black: '0, 0, 0',
  Gray: '0.5, 0.5, 0.5',
  Red: '1, 0, 0',
  Green: '0, 1, 0',
  Blue: '0, 0, 1',
  Yellow: '1, 1, 0',
  Cyan: '0, 1, 1',
  Magenta: '1, 0, 1',
  Clear: '0, 0, 0, 0',
});

/** The fields are `extern`, so they have the names that the runtime reads. */
export const GAME_MATH = String.raw`
namespace Glowsmith;

public struct Vector3 {
  public extern float X, Y, Z;
  public Vector3(double x, double y, double z = 0) { X = (float)x; Y = (float)y; Z = (float)z; }
  ${writeEach(DIRECTIONS, ([name, components]) => `public static Vector3 ${name} => new(${components});`)}
  public float LengthSquared => Dot(this, this);
  public float Length => MathF.Sqrt(LengthSquared);
  public Vector3 Normalized => Length > 0 ? this / Length : Zero;
  public static Vector3 operator +(Vector3 a, Vector3 b) => new(a.X + b.X, a.Y + b.Y, a.Z + b.Z);
  public static Vector3 operator -(Vector3 a, Vector3 b) => new(a.X - b.X, a.Y - b.Y, a.Z - b.Z);
  public static Vector3 operator -(Vector3 a) => Zero - a;
  public static Vector3 operator *(Vector3 a, double factor) => new(a.X * factor, a.Y * factor, a.Z * factor);
  public static Vector3 operator *(double factor, Vector3 a) => a * factor;
  public static Vector3 operator /(Vector3 a, double divisor) => new(a.X / divisor, a.Y / divisor, a.Z / divisor);
  public static bool operator ==(Vector3 a, Vector3 b) => a.X == b.X && a.Y == b.Y && a.Z == b.Z;
  public static bool operator !=(Vector3 a, Vector3 b) => !(a == b);
  public static float Dot(Vector3 a, Vector3 b) => a.X * b.X + a.Y * b.Y + a.Z * b.Z;
  public static Vector3 Cross(Vector3 a, Vector3 b) => new(a.Y * b.Z - a.Z * b.Y, a.Z * b.X - a.X * b.Z, a.X * b.Y - a.Y * b.X);
  public static float Distance(Vector3 a, Vector3 b) => (a - b).Length;
  public static Vector3 Lerp(Vector3 from, Vector3 to, double amount) => from + (to - from) * Mathf.Clamp01(amount);
  public static Vector3 MoveTowards(Vector3 from, Vector3 to, double maxDistance) =>
    Distance(from, to) <= maxDistance ? to : from + (to - from).Normalized * maxDistance;
  public static Vector3 Reflect(Vector3 direction, Vector3 normal) => direction - normal * (2 * Dot(direction, normal));
  public override string ToString() => $"({X}, {Y}, {Z})";
}

public struct Color {
  public extern float R, G, B, A;
  public Color(double r, double g, double b, double a = 1) { R = (float)r; G = (float)g; B = (float)b; A = (float)a; }
  ${writeEach(COLORS, ([name, components]) => `public static Color ${name} => new(${components});`)}
  public static Color FromHex(string hex) {
    string digits = hex.TrimStart('#').PadRight(8, 'F');
    double ReadChannel(int index) => Convert.ToInt32(digits.Substring(2 * index, 2), 16) / 255.0;
    return new(ReadChannel(0), ReadChannel(1), ReadChannel(2), ReadChannel(3));
  }
  public static Color Lerp(Color from, Color to, double amount) =>
    new(Mathf.Lerp(from.R, to.R, amount), Mathf.Lerp(from.G, to.G, amount), Mathf.Lerp(from.B, to.B, amount), Mathf.Lerp(from.A, to.A, amount));
  public static bool operator ==(Color a, Color b) => a.R == b.R && a.G == b.G && a.B == b.B && a.A == b.A;
  public static bool operator !=(Color a, Color b) => !(a == b);
  public override string ToString() => $"({R}, {G}, {B}, {A})";
}

public static class Mathf {
  public const float PI = MathF.PI, Deg2Rad = PI / 180, Rad2Deg = 180 / PI;
  ${writeEach('Abs Sqrt Sin Cos Tan Asin Acos Atan Exp Log Floor Round'.split(' '), (name) => `public static float ${name}(double value) => (float)Math.${name}(value);`)}
  ${writeEach('Min Max Pow Atan2'.split(' '), (name) => `public static float ${name}(double a, double b) => (float)Math.${name}(a, b);`)}
  public static int Abs(int value) => Math.Abs(value);
  public static int Min(int a, int b) => Math.Min(a, b);
  public static int Max(int a, int b) => Math.Max(a, b);
  public static int Clamp(int value, int min, int max) => Math.Clamp(value, min, max);
  public static float Ceil(double value) => (float)Math.Ceiling(value);
  public static int FloorToInt(double value) => (int)Math.Floor(value);
  public static int RoundToInt(double value) => (int)Math.Round(value);
  public static float Sign(double value) => Math.Sign(value);
  public static float Clamp(double value, double min, double max) => (float)Math.Clamp(value, min, max);
  public static float Clamp01(double value) => Clamp(value, 0, 1);
  public static float Lerp(double from, double to, double amount) => (float)(from + (to - from) * Clamp01(amount));
  public static float MoveTowards(double from, double to, double maxStep) => (float)(from + Math.Clamp(to - from, -maxStep, maxStep));
  public static float Repeat(double value, double length) => (float)(value - Math.Floor(value / length) * length);
  public static float PingPong(double value, double length) => (float)(length - Math.Abs(Repeat(value, 2 * length) - length));
}
`;
