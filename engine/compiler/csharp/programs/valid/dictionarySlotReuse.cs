var names = new Dictionary<int, string>();
for (int key = 0; key < 6; key++) names[key] = "v" + key;
names.Remove(1);
names.Remove(4);
foreach (int key in new[] { 10, 11, 12 }) names[key] = "new";
Console.WriteLine(string.Join(",", names.Keys));
foreach (int key in names.Keys)
{
    if (key > 10) names.Remove(key);
    else names[key] += "!";
}
Console.WriteLine(string.Join(",", names.Values));
