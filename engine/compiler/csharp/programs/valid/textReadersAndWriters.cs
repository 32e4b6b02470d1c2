using var reader = new StringReader("one\r\ntwo\n\nrest of it");
Console.WriteLine($"{reader.ReadLine()}|{(char)reader.Peek()}|{reader.ReadLine()}|{reader.ReadLine()}|{reader.ReadToEnd()}|{reader.ReadLine() == null}");

var writer = new StringWriter();
TextWriter original = Console.Out;
Console.SetOut(writer);
Console.WriteLine("{0} captured", 1);
Console.SetOut(original);
writer.Write(2.5);
Console.WriteLine(writer);

Console.WriteLine(Console.In.ReadToEnd().Length);
Console.SetIn(new StringReader("42\n"));
Console.WriteLine(int.Parse(Console.ReadLine()) + 1);
