var set = new HashSet<int> { 5, 1, 9, 5 };
set.Remove(1);
Console.WriteLine($"{set.Add(7)} {set.Add(7)} {string.Join(",", set)}");
set.UnionWith(new[] { 2, 3 });
set.IntersectWith(new[] { 2, 3, 5, 7, 11 });
set.ExceptWith(new[] { 3 });
set.SymmetricExceptWith(new[] { 2, 4 });
Console.WriteLine($"{string.Join(",", set.Order())} {set.IsSubsetOf(Enumerable.Range(0, 9))} {set.Overlaps(new[] { 1 })} {set.SetEquals(new[] { 4, 5, 7 })}");
