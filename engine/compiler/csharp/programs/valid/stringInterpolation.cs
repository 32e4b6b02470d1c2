string name = "Ada";
int age = 36;
string missing = null;
Console.WriteLine($"{name} is {age}, {(age > 30 ? "over" : "under")} 30, {{literal}} [{missing}] [{name,6}] [{age,-4:X}]");
Console.WriteLine($@"C:\{name}\""quoted"" {$"nested {age + 1}"}");
Console.WriteLine($"""
    Raw "{name}"
      indented {age:D3}
    """);
Console.WriteLine(@"a\b" + "\u0041\x42\t|" + nameof(name));
