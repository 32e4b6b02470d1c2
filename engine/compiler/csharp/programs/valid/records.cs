var ada = new Person("Ada", 36);
Person older = ada with { Age = 37 };
Person student = new Student("Ada", 36, "Maths") { Year = 2 };
Console.WriteLine($"{ada} {older} {student}");
Console.WriteLine($"{ada == new Person("Ada", 36)} {ada == older} {ada == student} {student with { } == student}");
var (name, age) = older;
var size = new Size(2, 3);
size.Width++;
Console.WriteLine($"{name} {age} {size} {size == new Size(3, 3)} {new HashSet<Person> { ada, ada with { }, older }.Count} {new Empty()}");

record Person(string Name, int Age);
record Student(string Name, int Age, string Subject) : Person(Name, Age) { public int Year { get; init; } }
record struct Size(int Width, int Height) { public int Area => Width * Height; }
record Empty;
