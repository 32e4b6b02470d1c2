Console.WriteLine();
class Hero
{
    void Jump(int height) { }
    void Jump(int power) { }
}
