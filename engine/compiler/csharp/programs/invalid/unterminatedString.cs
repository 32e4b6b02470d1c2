Console.WriteLine();
string name = "Ada;
