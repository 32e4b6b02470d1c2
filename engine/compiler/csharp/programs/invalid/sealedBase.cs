Console.WriteLine();
sealed class Unit { }
class Hero : Unit { }
