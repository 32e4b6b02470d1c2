bool?[] values = [true, false, null];
foreach (bool? first in values)
    foreach (bool? second in values)
        Console.WriteLine($"{first} {second}: {first & second} {first | second} {first ^ second}");
