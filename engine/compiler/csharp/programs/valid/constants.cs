const int Size = 1 << 4, Mask = Size - 1;
const string Greeting = "hel" + "lo";
const double Half = 1 / 2.0;
const decimal Price = 9.99m;
const long Large = int.MaxValue + 1L;
byte level = Size > 8 ? 200 : 100;
bool isWide = level > 1;
short width = isWide ? (short)2 : (short)1;
switch (15) { case Mask: Console.WriteLine($"{Greeting} {Half} {Price} {Large} {level} {width} {sizeof(long)} {Limits.Top}"); break; }

static class Limits { public const float Top = float.MaxValue / 2; }
