string name = "Ada";
Console.WriteLine(name
    .length);
