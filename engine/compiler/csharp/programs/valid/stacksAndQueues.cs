var stack = new Stack<int>(new[] { 1, 2 });
stack.Push(3);
var queue = new Queue<string>();
foreach (string name in "a b c d e f".Split(' ')) { queue.Enqueue(name); if (name == "c") queue.Dequeue(); }
Console.WriteLine($"{string.Join("", stack)} {stack.Pop()} {stack.Peek()} {stack.ToArray()[0]} {string.Join("", queue)} {queue.Peek()} {queue.Contains("a")}");
while (stack.TryPop(out int top)) Console.Write(top);
while (queue.TryDequeue(out var next)) Console.Write(next);
Console.WriteLine(queue.Count);
