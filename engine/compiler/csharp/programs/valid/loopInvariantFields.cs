var box = new Box { Limit = 10, Items = [1, 2, 3] };
int count = 0;
for (int index = 0; index < box.Limit; index++) { box.Shrink(); count++; }
Console.WriteLine($"a callee changes the limit: {count}");

Box alias = box;
int sum = 0;
for (int index = 0; index < 4; index++) { sum += box.Limit; alias.Limit++; }
Console.WriteLine($"an alias changes the field: {sum}");

Console.WriteLine($"a reference changes the field: {Box.AddThroughReference(box, ref box.Total)}");

int[] other = [7, 8, 9];
sum = 0;
for (int index = 0; index < box.Items.Length; index++) { sum += box.Items[index]; box.Items = other; }
Console.WriteLine($"the array is replaced: {sum}");

Box[] boxes = [new Box { Limit = 1 }, new Box { Limit = 20 }];
sum = 0;
for (int index = 1; index >= 0; index--) { Box current = boxes[index]; sum += current.Limit; }
Console.WriteLine($"the loop declares the object: {sum}");

Box missing = null;
for (int index = 0; index < 3; index++) { if (index > 5) sum += missing.Limit; }
Console.WriteLine("a null object that the loop never reads is no error");

class Box
{
    public int Limit, Total;
    public int[] Items;
    public void Shrink() => Limit--;
    public static int AddThroughReference(Box box, ref int total)
    {
        int sum = 0;
        for (int index = 0; index < 4; index++) { total += 5; sum += box.Total; }
        return sum;
    }
}
