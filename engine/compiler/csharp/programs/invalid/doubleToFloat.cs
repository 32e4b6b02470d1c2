Console.WriteLine();
float speed = 1.5;
