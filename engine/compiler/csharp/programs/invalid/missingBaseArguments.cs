Console.WriteLine();
class Unit { public Unit(int health) { } }
class Hero : Unit
{
    public Hero() { }
}
