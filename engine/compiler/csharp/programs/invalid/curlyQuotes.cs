Console.WriteLine();
Console.WriteLine(“hello”);
