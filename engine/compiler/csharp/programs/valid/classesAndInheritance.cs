Animal[] animals = { new Dog("Rex"), new Puppy("Bit"), new Cat("Tom") };
foreach (Animal animal in animals) Console.WriteLine($"{animal} {animal.Speak()} {animal.Kind()} {animal.GetType().Name}");
Console.WriteLine(((Cat)animals[2]).Kind());

abstract class Animal
{
    protected readonly string name;
    protected Animal(string name) { this.name = name; }
    public abstract string Speak();
    public string Kind() => "animal";
    public override string ToString() => name;
}
class Dog : Animal
{
    public Dog(string name) : base(name) { }
    public override string Speak() => "Woof";
}
sealed class Puppy : Dog
{
    public Puppy(string name) : base(name) { }
    public override string Speak() => base.Speak().ToLower() + " from " + name;
}
class Cat : Animal
{
    public Cat(string name) : base(name) { }
    public override string Speak() => "Meow";
    public new string Kind() => "cat";
}
