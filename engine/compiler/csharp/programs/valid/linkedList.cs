var list = new LinkedList<int>(new[] { 2, 4 });
list.AddFirst(1);
LinkedListNode<int> node = list.AddBefore(list.Find(4), 3);
list.AddAfter(list.Last, 5);
list.Remove(node);
list.AddFirst(node);
list.RemoveLast();
for (var cursor = list.Last; cursor != null; cursor = cursor.Previous) Console.Write(cursor.Value);
Console.WriteLine($" {string.Join("", list)} {list.Count} {list.First.Next.Value} {list.First()}");
