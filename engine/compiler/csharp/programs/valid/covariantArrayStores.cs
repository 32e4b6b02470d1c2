Animal[] animals = new Dog[2];
animals[0] = new Puppy();
animals[1] = null;
object[] words = new string[1];
words[0] = "text";
IComparable[] values = new IComparable[1];
Console.WriteLine(values.Count());
values[0] = 5;
Console.WriteLine($"{animals[0]} {words[0]} {values[0]}");

class Animal { }
class Dog : Animal { }
class Puppy : Dog { }
