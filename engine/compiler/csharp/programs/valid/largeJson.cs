using System.Collections;
using System.Globalization;
using System.Text;

const string Document = @"{ ""name"": ""Glow\u0073mith"", ""version"": 1.5e0, ""tags"": [""2d"", ""3d"", null], ""owner"": { ""active"": true, ""id"": 9007199254740993 } }";
object parsed = new JsonReader(Document).ReadValue();
Console.WriteLine(JsonWriter.Write(parsed));
var root = (Dictionary<string, object>)parsed;
Console.WriteLine($"{root["name"]} {(double)root["version"] * 2} {((List<object>)root["tags"]).Count} {(root["owner"] as IDictionary<string, object>)["id"]}");
Console.WriteLine(JsonWriter.Write(new object[] { new[] { 1, 2 }, 'c', 2.5f, new List<bool> { true }, DayOfWeek.Friday }));
foreach (string broken in new[] { "[1, 2", "{ 1: 2 }" })
{
    try { new JsonReader(broken).ReadValue(); }
    catch (Exception error) { Console.WriteLine(error.Message); }
}

class JsonReader
{
    private readonly string text;
    private int position;

    public JsonReader(string text) => this.text = text;

    char Peek()
    {
        while (position < text.Length && char.IsWhiteSpace(text[position])) ++position;
        return position < text.Length ? text[position] : '\0';
    }

    bool Accept(string token)
    {
        Peek();
        if (string.CompareOrdinal(text, position, token, 0, token.Length) != 0) return false;
        position += token.Length;
        return true;
    }

    void Expect(string token)
    {
        if (!Accept(token)) throw new FormatException(string.Format("Expected {0} at {1}", token, position));
    }

    T ReadItems<T>(T container, string closer, Action<T> readItem)
    {
        if (Accept(closer)) return container;
        do readItem(container); while (Accept(","));
        Expect(closer);
        return container;
    }

    string ReadString()
    {
        Expect("\"");
        var result = new StringBuilder();
        for (char next; (next = text[position++]) != '"';)
        {
            if (next != '\\') result.Append(next);
            else result.Append((char)int.Parse(text.Substring((position += 5) - 4, 4), NumberStyles.HexNumber));
        }
        return result.ToString();
    }

    public object ReadValue()
    {
        if (Accept("null")) return null;
        if (Accept("true")) return true;
        if (Accept("[")) return ReadItems(new List<object>(), "]", list => list.Add(ReadValue()));
        if (Accept("{")) return ReadItems(new Dictionary<string, object>(), "}", map => { string key = ReadString(); Expect(":"); map[key] = ReadValue(); });
        if (Peek() == '"') return ReadString();
        string number = string.Concat(text.Skip(position).TakeWhile("+-.e0123456789".Contains));
        position += number.Length;
        return long.TryParse(number, out var whole) ? whole : (object)double.Parse(number, CultureInfo.InvariantCulture);
    }
}

static class JsonWriter
{
    public static string Write(object value, string indent = "") => value switch
    {
        null => "null",
        bool flag => flag.ToString().ToLower(),
        string or char or Enum => $"\"{value}\"",
        IDictionary<string, object> map => "{\n" + string.Join(",\n", map.Select(pair => $"{indent}  \"{pair.Key}\": {Write(pair.Value, indent + "  ")}")) + "\n" + indent + "}",
        IEnumerable items => "[" + string.Join(", ", items.Cast<object>().Select(item => Write(item, indent))) + "]",
        IFormattable number => number.ToString(null, CultureInfo.InvariantCulture),
        _ => throw new ArgumentException(nameof(value)),
    };
}
