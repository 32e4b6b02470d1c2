Console.WriteLine();
int total = int.MaxValue + 1;
