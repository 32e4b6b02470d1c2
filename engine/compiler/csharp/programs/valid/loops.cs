int total = 0;
for (int low = 0, high = 10; low < high; low++, high--) { if (low == 1) continue; total += high - low; }
int countdown = 3;
do { if (countdown == 2) continue; Console.Write(countdown); } while (--countdown > 0);
while (true) { if (++countdown > 4) break; }
for (int index = int.MaxValue - 2; index > 0 && index <= int.MaxValue; index++) total++;
for (int index = 0, limit = 5; index < limit; index++) if (index == 2) limit = 3;
foreach (char letter in "ab") Console.Write(letter);
Console.WriteLine($" {total} {countdown}");
