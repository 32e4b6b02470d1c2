using var writer = new StreamWriter(Console.OpenStandardOutput());
writer.WriteLine("buffered");
Console.WriteLine("direct");
writer.Flush();
writer.WriteLine(new StreamReader(Console.OpenStandardInput()).EndOfStream);
