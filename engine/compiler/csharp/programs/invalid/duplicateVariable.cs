int coins = 1;
{
    int coins = 2;
}
