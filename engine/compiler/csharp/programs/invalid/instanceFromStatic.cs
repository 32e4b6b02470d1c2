class Program
{
    int coins;
    static void Main() => coins++;
}
