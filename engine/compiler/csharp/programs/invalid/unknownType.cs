Console.WriteLine();
Monster monster = null;
