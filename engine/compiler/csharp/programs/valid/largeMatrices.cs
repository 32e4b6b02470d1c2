using System.Text;

var system = new Matrix(new Fraction[,] { { 2, 1, -1 }, { -3, -1, 2 }, { -2, 1, new Fraction(5, 2) } });
Matrix inverse = system.Invert(out Fraction determinant);
Console.WriteLine($"determinant {determinant} = {(double)determinant:F3}");
Console.Write(inverse);
Console.Write(system * inverse);
Console.WriteLine(Enumerable.Range(1, 20).Select(n => new Fraction(1, n)).Aggregate((sum, term) => sum + term));
Console.WriteLine(new[] { new Fraction(2, 3), new Fraction(3, 5), new Fraction(5, 7) }.Min());
try { new Matrix(new Fraction[,] { { 1, 2 }, { 2, 4 } }).Invert(out _); }
catch (DivideByZeroException error) { Console.WriteLine(error.Message); }

readonly struct Fraction : IComparable<Fraction>, IEquatable<Fraction>
{
    public readonly long Numerator, Denominator;

    public Fraction(long numerator, long denominator)
    {
        if (denominator == 0) throw new DivideByZeroException("The denominator is zero.");
        long divisor = FindDivisor(Math.Abs(numerator), Math.Abs(denominator)) * Math.Sign(denominator);
        Numerator = numerator / divisor;
        Denominator = denominator / divisor;
    }

    static long FindDivisor(long a, long b) => b == 0 ? a : FindDivisor(b, a % b);
    public static implicit operator Fraction(int value) => new(value, 1);
    public static explicit operator double(Fraction value) => (double)value.Numerator / value.Denominator;
    public static Fraction operator -(Fraction a) => new(-a.Numerator, a.Denominator);
    public static Fraction operator +(Fraction a, Fraction b) => new(a.Numerator * b.Denominator + b.Numerator * a.Denominator, a.Denominator * b.Denominator);
    public static Fraction operator -(Fraction a, Fraction b) => a + -b;
    public static Fraction operator *(Fraction a, Fraction b) => new(a.Numerator * b.Numerator, a.Denominator * b.Denominator);
    public static Fraction operator /(Fraction a, Fraction b) => a * new Fraction(b.Denominator, b.Numerator);
    public int CompareTo(Fraction other) => (this - other).Numerator.CompareTo(0L);
    public bool Equals(Fraction other) => CompareTo(other) == 0;
    public override string ToString() => Denominator == 1 ? $"{Numerator}" : $"{Numerator}/{Denominator}";
}

class Matrix(Fraction[,] cells)
{
    int Size => cells.GetLength(0);
    Fraction this[int row, int column] { get => cells[row, column]; set => cells[row, column] = value; }

    static Matrix Create(int size, Func<int, int, Fraction> getCell)
    {
        var cells = new Fraction[size, size];
        for (int row = 0; row < size; row++)
            for (int column = 0; column < size; column++) cells[row, column] = getCell(row, column);
        return new Matrix(cells);
    }

    public static Matrix operator *(Matrix a, Matrix b) =>
        Create(a.Size, (row, column) => Enumerable.Range(0, a.Size).Aggregate((Fraction)0, (sum, inner) => sum + a[row, inner] * b[inner, column]));

    public Matrix Invert(out Fraction determinant)
    {
        Matrix work = new((Fraction[,])cells.Clone()), result = Create(Size, (row, column) => row == column ? 1 : 0);
        determinant = 1;
        for (int pivot = 0; pivot < Size; pivot++)
        {
            Fraction scale = work[pivot, pivot];
            determinant *= scale;
            for (int column = 0; column < Size; column++) { work[pivot, column] /= scale; result[pivot, column] /= scale; }
            for (int row = 0; row < Size; row++)
            {
                Fraction factor = work[row, pivot];
                if (row == pivot || factor.Equals(0)) continue;
                for (int column = 0; column < Size; column++)
                {
                    work[row, column] -= factor * work[pivot, column];
                    result[row, column] -= factor * result[pivot, column];
                }
            }
        }
        return result;
    }

    public override string ToString()
    {
        var text = new StringBuilder();
        for (int row = 0; row < Size; row++, text.AppendLine())
            for (int column = 0; column < Size; column++) text.AppendFormat("{0,7}", this[row, column]);
        return text.ToString();
    }
}
