Console.WriteLine();
class Unit { public void Move() { } }
class Hero : Unit
{
    public override void Move() { }
}
