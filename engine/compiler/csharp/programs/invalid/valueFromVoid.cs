static void Run()
{
    return 1;
}
