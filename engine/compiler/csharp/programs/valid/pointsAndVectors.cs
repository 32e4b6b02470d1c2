using System.Drawing;
using System.Numerics;

var point = new Point(1, 2);
point.Offset(2, 3);
PointF precise = point;
Console.WriteLine($"{point} {precise} {point == new Point(3, 5)}");
var vector = new Vector3(1.5f, 2, -3);
Console.WriteLine($"{Vector3.Cross(vector, Vector3.UnitX)} {Vector3.Dot(vector, Vector3.One)} {Vector2.Normalize(new Vector2(3, 4)) * 2} {-vector / 3}");
