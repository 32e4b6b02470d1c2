static int Trace(int value) { Console.Write(value + " "); return value; }
static bool Check(bool value) { Console.Write(value + " "); return value; }
static int Subtract(int left, int right) => left - right;
int index = 0;
int[] numbers = { 10, 20, 30 };
numbers[index++] = index++;
numbers[Trace(2)] += Trace(5);
index = index++ + ++index;
Console.WriteLine($"{string.Join(",", numbers)} {index} {Subtract(right: Trace(1), left: Trace(9))}");
Console.WriteLine((Check(false) && Check(true)) | (Check(false) & Check(true)));
