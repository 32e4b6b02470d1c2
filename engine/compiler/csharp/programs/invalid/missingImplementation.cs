Console.WriteLine();
interface IShape { double Area(); }
class Square : IShape
{
}
