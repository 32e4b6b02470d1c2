Console.WriteLine(Sign(1));
static int Sign(int value)
{
    if (value > 0) return 1;
}
