int? some = 5, none = null;
Console.WriteLine($"{some + 1} [{none + 1}] {none ?? -1} {some > 1} {none > 1} {none == null} {some == 5} {none.HasValue} {none.GetValueOrDefault()} {-some}");
string text = null;
Console.WriteLine($"[{text?.Length}] {text?.Trim().Length ?? 0} {(text ??= "set")} {text?[0]}");
double? wide = some;
object boxed = none;
some++;
Console.WriteLine($"{wide / 2} {boxed == null} {(int)some} {(object)some is int} {(wide is > 4 ? "big" : "small")} {text as object as int?}");
