using System.Numerics;

Complex first = new Complex(1, 2), second = Complex.FromPolarCoordinates(2, Math.PI / 2);
Console.WriteLine($"{first * first + 1} {first / new Complex(3, -4)} {second:F2} {new Complex(3, 4).Magnitude} {Complex.Conjugate(first) == new Complex(1, -2)}");
