var hero = new Hero();
hero.health = 1;
class Hero { int health; }
