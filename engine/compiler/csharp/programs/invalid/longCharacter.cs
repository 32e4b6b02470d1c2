Console.WriteLine();
char letter = 'ab';
