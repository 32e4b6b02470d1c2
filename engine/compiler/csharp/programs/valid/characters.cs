foreach (char symbol in "aZ5 ,+é\n")
    Console.WriteLine($"{(int)symbol} {char.IsLetter(symbol)} {char.IsDigit(symbol)} {char.IsUpper(symbol)} {char.IsWhiteSpace(symbol)} {char.IsPunctuation(symbol)} {(int)char.ToUpper(symbol)} {char.GetNumericValue(symbol)}");
var counts = new int[26];
foreach (char letter in "hello") counts[letter - 'a']++;
for (char letter = 'a'; letter <= 'z'; letter++) if (counts[letter - 'a'] > 0) Console.Write($"{letter}{counts[letter - 'a']}");
Console.WriteLine('\'' + "" + '\\' + '\u0041' + ('a' + 'b'));
