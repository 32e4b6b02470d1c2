static void Reset(ref int value) => value = 0;
int coins = 1;
Reset(coins);
