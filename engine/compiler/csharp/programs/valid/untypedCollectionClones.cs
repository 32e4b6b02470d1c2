using System.Collections;

var list = new ArrayList { 1, 2, 3 };
var listClone = (ArrayList)list.Clone();
listClone.Add(4);
Console.WriteLine($"{list.Count} {listClone.Count}");
Console.WriteLine($"{((Stack)new Stack(list).Clone()).Pop()} {((Queue)new Queue(list).Clone()).Dequeue()}");
