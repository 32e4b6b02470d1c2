Console.WriteLine();
int coins = "many";
