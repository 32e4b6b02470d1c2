Func<int> CreateCounter() { int count = 0; return () => ++count; }
var counter = CreateCounter();
counter();
Console.WriteLine(counter() + " " + CreateCounter()());
var actions = new List<Action>();
for (int shared = 0; shared < 3; shared++) actions.Add(() => Console.Write(shared));
foreach (int own in new[] { 4, 5 }) actions.Add(delegate { Console.Write(own); });
actions.ForEach(action => action());
Func<int, Func<int, int>> add = x => y => x + y;
var square = (int x) => x * x;
Console.WriteLine($" {add(2)(3)} {square(7)}");
