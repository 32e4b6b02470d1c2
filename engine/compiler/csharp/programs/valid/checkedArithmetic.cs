int value = int.MaxValue;
try { Console.WriteLine(checked(value + 1)); } catch (OverflowException error) { Console.WriteLine(error.Message); }
try { checked { byte narrow = (byte)(value / 2); Console.WriteLine(narrow); } } catch (OverflowException) { Console.WriteLine("byte"); }
Console.WriteLine(unchecked(int.MaxValue + 1));
Console.WriteLine(checked(value - 1));
