var first = new Point { X = 1, Y = 2 };
Point second = first;
second.Move(5);
var line = new Line { Start = first, End = second };
Line copy = line;
copy.Start.X = 9;
var points = new Point[2];
points[0].Move(3);
var list = new List<Point>(points);
list[0].Move(100);
object boxed = first;
first.X = 7;
Point[] cloned = (Point[])points.Clone();
cloned[0].X = -1;
Console.WriteLine($"{first} {second} {line.Start} {copy.Start} {points[0]} {points[1]} {list[0]} {boxed}");
Console.WriteLine($"{line.Equals(copy)} {line.End.Equals(copy.End)} {line}");

struct Point
{
    public int X, Y;
    public void Move(int offset) => X += offset;
    public override string ToString() => $"({X},{Y})";
}
struct Line { public Point Start, End; }
