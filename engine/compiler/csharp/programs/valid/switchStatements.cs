static string Describe(object value)
{
    switch (value)
    {
        case int number when number > 9: return "big";
        case int number: return "int " + number;
        case string text: return text;
        case null: return "nothing";
        default: return "unknown";
    }
}
foreach (char grade in "ABCF")
{
    switch (grade)
    {
        default: int marks = 0; Console.Write(marks); break;
        case 'A':
        case 'B': marks = 2; Console.Write(marks); break;
        case 'C': continue;
    }
    Console.Write(";");
}
switch (5L) { case 5: Console.Write("five"); break; }
switch ((1, "a")) { case (1, "a"): Console.Write(" pair"); break; }
Console.WriteLine(" " + string.Join(",", new object[] { 10, 3, "s", null, 2.0 }.Select(Describe)));
