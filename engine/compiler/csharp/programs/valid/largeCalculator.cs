var variables = new Dictionary<string, double> { ["x"] = 3, ["pi"] = Math.PI };
foreach (string source in new[] { "1 + 2 * 3", "-(x - 5) ^ 3 / 16", "2 ^ 3 ^ 2", "x * 1 + 0 * pi", "1 / (x - 3)", "2 + * 3", "y + 1", "4 $ 2" })
{
    try
    {
        Expression tree = new Parser(source).Parse();
        Console.WriteLine($"{source,-20} => {Print(Simplify(tree)),-28} = {Evaluate(tree):G10}");
    }
    catch (Exception error) when (error is FormatException or KeyNotFoundException)
    {
        Console.WriteLine($"{source,-20} !! {error.Message}");
    }
}
Console.WriteLine(new Parser("x + 1").Parse());

double Evaluate(Expression node) => node switch
{
    Number(var value) => value,
    Variable variable => variables[variable.Name],
    Binary('+', var left, var right) => Evaluate(left) + Evaluate(right),
    Binary('-', var left, var right) => Evaluate(left) - Evaluate(right),
    Binary('*', var left, var right) => Evaluate(left) * Evaluate(right),
    Binary { Operator: '/' } quotient => Evaluate(quotient.Left) / Evaluate(quotient.Right),
    Binary power => Math.Pow(Evaluate(power.Left), Evaluate(power.Right)),
    _ => throw new NotSupportedException(),
};

static Expression Simplify(Expression node) =>
    (node is Binary binary ? binary with { Left = Simplify(binary.Left), Right = Simplify(binary.Right) } : node) switch
    {
        Binary('*', Number(0), _) => new Number(0),
        Binary('*', var left, Number { Value: 1 }) => left,
        Binary('+', var left, Number(0)) => left,
        var other => other,
    };

static string Print(Expression node) =>
    node is Binary(var symbol, var left, var right) ? $"({Print(left)} {symbol} {Print(right)})" : (node as Variable)?.Name ?? ((Number)node).Value.ToString();

abstract record Expression;
record Number(double Value) : Expression;
record Variable(string Name) : Expression;
record Binary(char Operator, Expression Left, Expression Right) : Expression;

class Parser(string source)
{
    readonly Queue<string> tokens = new(Tokenize(source));

    static IEnumerable<string> Tokenize(string text)
    {
        for (int start = 0, end; start < text.Length; start = end)
        {
            end = start + 1;
            if (char.IsWhiteSpace(text[start])) continue;
            if (char.IsLetterOrDigit(text[start]))
                while (end < text.Length && (char.IsLetterOrDigit(text[end]) || text[end] == '.')) end++;
            else if (!"+-*/^()".Contains(text[start]))
                throw new FormatException($"Unexpected '{text[start]}' at {start}");
            yield return text[start..end];
        }
    }

    static int GetPrecedence(string token) => token switch { "+" or "-" => 1, "*" or "/" => 2, "^" => 3, _ => 0 };

    public Expression Parse(int minimum = 1)
    {
        Expression left = ParseOperand();
        while (tokens.TryPeek(out string token) && GetPrecedence(token) >= minimum)
        {
            tokens.Dequeue();
            left = new Binary(token[0], left, Parse(GetPrecedence(token) + (token == "^" ? 0 : 1)));
        }
        return left;
    }

    Expression ParseOperand()
    {
        string token = tokens.Dequeue();
        if (token == "-") return new Binary('-', new Number(0), Parse(3));
        if (token != "(") return char.IsLetter(token, 0) ? new Variable(token) : new Number(double.Parse(token));
        Expression inner = Parse();
        tokens.Dequeue();
        return inner;
    }
}
