int coins = 1;
int total = coins + ;
