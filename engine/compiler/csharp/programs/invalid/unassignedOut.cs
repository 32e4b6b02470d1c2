Console.WriteLine();
static bool TryRead(out int value)
{
    return false;
}
