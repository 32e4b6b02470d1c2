static int Count()
{
    int value = 1;
    try { return value; } finally { value = 2; Console.Write("finally "); }
}
for (int index = 0; index < 3; index++)
{
    try { if (index == 0) continue; if (index == 1) break; } finally { Console.Write(index + " "); }
}
try
{
    try { throw new ArgumentException("first"); } finally { Console.Write("inner "); }
}
catch (SystemException error) { Console.WriteLine($"{error.Message} {Count()} {new Exception().Message}"); }
