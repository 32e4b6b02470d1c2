Console.WriteLine();
class Unit { protected int health; }
class Hero : Unit
{
    void Attack(Unit other) => other.health--;
}
