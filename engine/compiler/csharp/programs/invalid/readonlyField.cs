Console.WriteLine();
class Hero
{
    readonly int health;
    void Heal() => health = 5;
}
