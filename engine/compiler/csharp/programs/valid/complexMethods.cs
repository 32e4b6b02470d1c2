using System.Numerics;

Complex first = new(1, 2), second = new(3, -4);
Console.WriteLine($"{Complex.Add(first, second)} {Complex.Subtract(first, second)} {Complex.Multiply(first, second)}");
Console.WriteLine($"{Complex.Divide(first, second)} {Complex.Negate(first)} {Complex.Reciprocal(second)}");
