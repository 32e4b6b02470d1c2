Console.WriteLine();
break;
