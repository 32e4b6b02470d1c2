IShape[] shapes = { new Square(2), new Circle(1) };
foreach (IShape shape in shapes) Console.WriteLine(shape.Describe());
var square = new Square(3);
Console.WriteLine(square.Name + " " + ((INamed)square).Name + " " + (shapes[1] is IDisposable));

interface INamed { string Name { get; } }
interface IShape : INamed
{
    double Area();
    string Describe() => $"{Name}: {Area():F2}";
}
class Square(double side) : IShape
{
    public string Name => "public square";
    string INamed.Name => "square";
    public double Area() => side * side;
}
struct Circle(double radius) : IShape
{
    public string Name => "circle";
    public double Area() => Math.PI * radius * radius;
    public string Describe() => "round " + Name;
}
