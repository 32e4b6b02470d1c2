foreach (Type type in new[] { typeof(int), typeof(string), typeof(DayOfWeek), typeof(int[]), typeof(Zoo.Dog), typeof(ArgumentNullException), typeof(object) })
    Console.WriteLine($"{type.Name} {type.Namespace} {type.BaseType} {type.IsValueType} {type.IsPrimitive} {type.IsArray} {type.IsSubclassOf(typeof(Zoo.Animal))}");
Console.WriteLine($"{1.5.GetTypeCode()} {new { Size = 1 }.GetType().Name}");

namespace Zoo
{
    class Animal { }
    class Dog : Animal { }
}
