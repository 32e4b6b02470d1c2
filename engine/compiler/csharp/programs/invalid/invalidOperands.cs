bool isAlive = true;
Console.WriteLine(isAlive + 1);
