int coins = 1;
coins + 1;
