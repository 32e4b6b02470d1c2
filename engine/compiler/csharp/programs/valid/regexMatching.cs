using System.Text.RegularExpressions;

(string Pattern, string Input)[] cases =
[
    (@"\b\w+@\w+\.\w{2,}\b", "ann@mail.org, bob@x.y"), (@"(?<year>\d{4})-(\d\d)-(?'day'\d\d)", "on 2024-02-29"),
    (@"(\w)\1", "bookkeeper"), (@"(?<word>\w+) \k<word>", "it is is so"), (@"a.*?c", "abcabc"), (@"a{2,3}?|b{2}|c{,2}", "aaaa bb c{,2}"),
    (@"(a|ab)(c|bcd)(d*)", "abcd"), (@"(\w+\s?)+\.", "one two."), (@"(a*)*b", "aab"), (@"(a*)+", "b"), (@"x*", "axxb"),
    (@"(?<=\$)\d+(?!\d|%)", "$15 $20% 7"), (@"(?<!(\w+)-)\b\d", "a-1 2"), (@"(?>a+)ab|a+c", "aaab aac"), (@"^\w+$", "one\ntwo\n"),
    (@"(?m)^\w+$", "one\ntwo\n"), (@"\w+\Z", "one\n"), (@"(?s)a.b", "a\nb"), (@"(?i)[a-c]+(?-i:x)", "AbCx ABX"), (@"(?i)[^a]", "Aab"),
    (@"[a-z-[aeiou]]+", "strength"), (@"[]\-\d^]+", "a]-7^b"), (@"[\s\S]{2}", "a b"), (@"\p{Lu}\P{Lu}+", "ÉcoleNormale"), (@"\G\d", "12a3"),
    (@"(?x) \d+ (?#units) \s* kg # a weight", "12 kg"), (@"\x41\u0042\t", "AB\t"), (@"(?:(a)|b)+", "ab"), (@"(?n)(a)(?<last>b)", "ab"), (@"\Bo\B", "foot on"),
];
foreach (var (pattern, input) in cases)
{
    Console.WriteLine(pattern);
    foreach (Match match in Regex.Matches(input, pattern))
        foreach (Group group in match.Groups)
            Console.WriteLine($"  {group.Name} {group.Success} at {group.Index}: {string.Join("|", group.Captures)}");
}
