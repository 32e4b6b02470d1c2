var queue = new PriorityQueue<char, int>();
foreach (char letter in "thequickbrownfox") queue.Enqueue(letter, letter % 4);
Console.Write(queue.Peek() + " ");
while (queue.TryDequeue(out char letter, out int priority)) Console.Write($"{letter}{priority}");
var largestFirst = new PriorityQueue<string, double>(Comparer<double>.Create((left, right) => right.CompareTo(left)));
largestFirst.Enqueue("low", 0.1);
largestFirst.Enqueue("high", 0.9);
Console.WriteLine(" " + largestFirst.Dequeue());
