IEnumerable<Animal> animals = new List<Cat> { new Cat() };
IEnumerable<object> texts = new[] { "a", "b" };
Action<Cat> feed = (Action<Animal>)(animal => Console.Write(animal + " "));
Func<Animal> create = CreateCat;
Animal[] array = new Cat[] { new() };
feed((Cat)create());
Console.WriteLine($"{animals.First()} {string.Join("", texts)} {array.Length} {(object)animals is IEnumerable<object>} {animals is List<Animal>}");
static Cat CreateCat() => new Cat();

class Animal { }
class Cat : Animal { }
