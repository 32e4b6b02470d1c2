static void Hurt(int damage) { }
Hurt(
    "much");
