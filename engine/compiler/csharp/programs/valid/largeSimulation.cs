using System;

struct Vector
{
    public float X, Y;
    public Vector(float x, float y) : this() { X = x; Y = y; }
    public float Length { get { return (float)Math.Sqrt(X * X + Y * Y); } }
    public static Vector operator +(Vector a, Vector b) { a.X += b.X; a.Y += b.Y; return a; }
    public static Vector operator -(Vector a, Vector b) { return a + b * -1; }
    public static Vector operator *(Vector a, float factor) { return new Vector(a.X * factor, a.Y * factor); }
    public override string ToString() { return String.Format("<{0}, {1}>", X, Y); }
}

struct Body
{
    public Vector Position, Velocity;
    public float Mass;

    public void Advance(float seconds)
    {
        Position += Velocity * seconds;
    }
}

class Statistics
{
    private double mean, squares;
    private double minimum = double.PositiveInfinity, maximum = Double.MinValue;
    private long count;

    public void Add(double sample)
    {
        double delta = sample - mean;
        mean += delta / ++count;
        squares += delta * (sample - mean);
        if (sample < minimum) minimum = sample;
        if (sample > maximum) maximum = sample;
    }

    public override string ToString()
    {
        return $"n={count} mean={mean} deviation={Math.Sqrt(squares / count):E4} range={minimum:0.####}..{maximum:0.####}";
    }
}

class Program
{
    delegate double Curve(double x);

    static void Attract(ref Body first, ref Body second, in float seconds)
    {
        Vector offset = second.Position - first.Position;
        float distance = offset.Length;
        Vector pull = offset * (seconds / (distance * distance * distance));
        first.Velocity += pull * second.Mass;
        second.Velocity -= pull * first.Mass;
    }

    static double Integrate(Curve curve, double from, double to, int steps = 1000)
    {
        double width = (to - from) / steps, sum = curve(from) + curve(to);
        for (int step = 1; step < steps; step++) sum += curve(from + step * width) * (step % 2 == 0 ? 2 : 4);
        return sum * width / 3;
    }

    static void Main()
    {
        Body[] bodies = new Body[3];
        bodies[0].Mass = 100;
        for (int index = 1; index < bodies.Length; index++)
            bodies[index] = new Body { Mass = 0.5f * index, Position = new Vector(4 * index, 0), Velocity = { Y = 10 / MathF.Sqrt(4 * index) } };
        Body initial = bodies[1];

        var radius = new Statistics();
        for (int step = 0; step < 2000; step++)
        {
            for (int first = 0; first < bodies.Length; first++)
                for (int second = first + 1; second < bodies.Length; second++) Attract(ref bodies[first], ref bodies[second], 0.01f);
            for (int index = 0; index < bodies.Length; index++) bodies[index].Advance(0.01f);
            radius.Add((bodies[1].Position - bodies[0].Position).Length);
        }
        foreach (Body body in bodies) Console.WriteLine(body.Position + " " + body.Velocity);
        Console.WriteLine(initial.Position + " " + radius);
        Console.WriteLine(Integrate(delegate (double x) { return 4 / (1 + x * x); }, 0, 1));
        Console.WriteLine(Integrate(Math.Sin, 0, Math.PI).ToString("F10"));
    }
}
