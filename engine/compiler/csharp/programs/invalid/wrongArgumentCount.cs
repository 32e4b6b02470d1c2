static void Hurt(int damage) { }
Hurt(1, 2);
