int coins = 0
int lives = 3;
