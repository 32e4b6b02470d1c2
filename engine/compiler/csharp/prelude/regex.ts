import { writeEach } from '../../classModel/writeRepeated';

/** The result type, the name and the further parameter of each method that also has a static form. */
const STATIC_FORMS = [
  ['bool', 'IsMatch', ''],
  ['int', 'Count', ''],
  ['Match', 'Match', ''],
  ['MatchCollection', 'Matches', ''],
  ['string[]', 'Split', ''],
  ['string', 'Replace', 'string replacement'],
  ['string', 'Replace', 'MatchEvaluator evaluator'],
];

function writeStaticForm([type, name, parameter]: string[]): string {
  return `public static ${type} ${name}(string input, string pattern, ${parameter && `${parameter}, `}RegexOptions options = 0, TimeSpan matchTimeout = default) =>
    GetCached(pattern, options).${name}(input${parameter.replace(/^\w+/, ',')});`;
}

function writeListMembers(type: string): string {
  return `public int Count => items.Length;
    public IEnumerator<${type}> GetEnumerator() => new ArrayEnumerator<${type}>(items);
    public void CopyTo(${type}[] array, int arrayIndex) => items.CopyTo(array, arrayIndex);`;
}

function writeCollection(type: string): string {
  return `public sealed class ${type}Collection : IReadOnlyList<${type}> {
    readonly ${type}[] items;
    internal ${type}Collection(IEnumerable<${type}> items) { this.items = items.ToArray(); }
    public ${type} this[int i] => i >= 0 && i < Count ? items[i] : throw new ArgumentOutOfRangeException("i");
    ${writeListMembers(type)}
  }`;
}

export const REGEX = String.raw`
namespace System.Text.RegularExpressions;

[Flags] public enum RegexOptions {
  None = 0, IgnoreCase = 1, Multiline = 2, ExplicitCapture = 4, Compiled = 8, Singleline = 16, IgnorePatternWhitespace = 32, CultureInvariant = 512,
}

public delegate string MatchEvaluator(Match match);

public class Regex {
  const int MaxCachedCount = 64;
  static readonly Dictionary<(string, RegexOptions), Regex> cache = new();
  readonly string source;
  readonly PatternNode root;
  internal readonly List<string> groupNames;
  public RegexOptions Options { get; }
  public Regex(string pattern, RegexOptions options = 0, TimeSpan matchTimeout = default) {
    var parser = new PatternParser(source = pattern, Options = options);
    root = parser.ParsePattern();
    groupNames = parser.GroupNames;
  }
  static Regex GetCached(string pattern, RegexOptions options) {
    if (cache.Count > MaxCachedCount) cache.Clear();
    return cache.TryGetValue((pattern, options), out Regex regex) ? regex : cache[(pattern, options)] = new Regex(pattern, options);
  }
  ${writeEach(STATIC_FORMS, writeStaticForm)}
  public static string Escape(string str) => string.Concat(str.Select(character =>
    "\t\n\f\r".IndexOf(character) is >= 0 and int index ? "\\" + "tnfr"[index] : (" #$()*+.?[\\^{|".Contains(character) ? "\\" : "") + character));
  public override string ToString() => source;
  public string[] GetGroupNames() => groupNames.ToArray();
  public int[] GetGroupNumbers() => Enumerable.Range(0, groupNames.Count).ToArray();
  public string GroupNameFromNumber(int i) => groupNames.ElementAtOrDefault(i) ?? "";
  public int GroupNumberFromName(string name) => groupNames.IndexOf(name);

  /// After an empty match, the first position to try is one past the start of the search.
  internal Match Search(string input, int searchStart, int firstPosition) {
    var state = new MatchState(input, searchStart);
    for (int start = firstPosition, end = 0; start <= input.Length; start++) {
      if (root.Match(state, start, position => (end = position) >= 0)) return new Match(this, state, start, end);
    }
    return RegularExpressions.Match.Empty;
  }
  IEnumerable<Match> ListMatches(string input, int startat) {
    for (Match match = Match(input, startat); match.Success; match = match.NextMatch()) yield return match;
  }
  public Match Match(string input, int startat = 0) => startat >= 0 && startat <= input.Length
    ? Search(input, startat, startat)
    : throw new ArgumentOutOfRangeException("startat", "Start index cannot be less than 0 or greater than input length.");
  public bool IsMatch(string input, int startat = 0) => Match(input, startat).Success;
  public MatchCollection Matches(string input, int startat = 0) => new(ListMatches(input, startat));
  public int Count(string input) => ListMatches(input, 0).Count();
  public string Replace(string input, string replacement, int count = -1, int startat = 0) => Replace(input, match => match.Result(replacement), count, startat);
  public string Replace(string input, MatchEvaluator evaluator, int count = -1, int startat = 0) {
    (string text, int end) = ("", 0);
    foreach (Match match in ListMatches(input, startat).Take(count < 0 ? int.MaxValue : count)) {
      text += input.Slice(end, match.Index) + evaluator(match);
      end = match.Index + match.Length;
    }
    return text + input.Substring(end);
  }
  public string[] Split(string input, int count = 0) {
    (var parts, int end) = (new List<string>(), 0);
    foreach (Match match in ListMatches(input, 0).Take(count == 0 ? int.MaxValue : count - 1)) {
      parts.Add(input.Slice(end, match.Index));
      parts.AddRange(match.Groups.Skip(1).Where(group => group.Success).Select(group => group.Value));
      end = match.Index + match.Length;
    }
    parts.Add(input.Substring(end));
    return parts.ToArray();
  }
}

public class Capture {
  internal Capture(string value, int index) { (Value, Index) = (value, index); }
  public string Value { get; }
  public int Index { get; }
  public int Length => Value.Length;
  public override string ToString() => Value;
}

public class Group : Capture {
  internal Group(string name, params Capture[] captures) : base(captures.Length > 0 ? captures[^1].Value : "", captures.Length > 0 ? captures[^1].Index : 0) {
    (Name, Captures) = (name, new CaptureCollection(captures));
  }
  public string Name { get; }
  public CaptureCollection Captures { get; }
  public bool Success => Captures.Count > 0;
}

public sealed class Match : Group {
  readonly Regex regex;
  readonly MatchState state;
  GroupCollection groups;
  Match() : base("0") { groups = new GroupCollection([this]); }
  internal Match(Regex regex, MatchState state, int start, int end) : base("0", new Capture(state.Text.Slice(start, end), start)) {
    (this.regex, this.state) = (regex, state);
  }
  public static Match Empty { get; } = new Match();
  public GroupCollection Groups => groups ??= new(regex.groupNames.Select((name, number) => number == 0 ? this : new Group(name, ListCaptures(number))).ToArray());
  Capture[] ListCaptures(int number) =>
    state.Captures.Where(capture => capture.Number == number).Select(capture => new Capture(state.Text.Slice(capture.Start, capture.End), capture.Start)).ToArray();
  public Match NextMatch() => Success ? regex.Search(state.Text, Index + Length, Index + Math.Max(1, Length)) : this;
  public string Result(string replacement) {
    if (!Success) throw new NotSupportedException("Result cannot be called on a failed Match.");
    string text = "";
    for (int index = 0; index < replacement.Length; ) {
      int end = replacement[index] == '$' ? FindEndOfSubstitution(replacement, index + 1) : index;
      string value = end > index + 1 ? FindSubstitution(replacement.Slice(index + 1, end)) : null;
      text += value ?? replacement[index].ToString();
      index = value == null ? index + 1 : end;
    }
    return text;
  }
  static int FindEndOfSubstitution(string replacement, int start) {
    if (start == replacement.Length) return start;
    if (replacement[start] == '{') return replacement.IndexOf('}', start) + 1;
    return start + Math.Max(1, replacement.Skip(start).TakeWhile(char.IsAsciiDigit).Count());
  }
  /// Takes what follows a dollar sign. Returns null if that is literal text.
  string FindSubstitution(string token) => token switch {
    "$" => "$",
    "&" => Value,
    "_" => state.Text,
    "+" => Groups[Groups.Count - 1].Value,
    "'" => state.Text.Substring(Index + Length),
    "\x60" => state.Text.Substring(0, Index),
    _ when token[0] == '{' || char.IsAsciiDigit(token[0]) => Groups.FindGroup(token.Trim('{', '}'))?.Value,
    _ => null,
  };
}

public sealed class GroupCollection : IReadOnlyList<Group> {
  readonly Group[] items;
  internal GroupCollection(Group[] items) { this.items = items; }
  internal Group FindGroup(string name) => int.TryParse(name, out int number) ? items.ElementAtOrDefault(number) : Array.Find(items, group => group.Name == name);
  public Group this[int groupnum] => items.ElementAtOrDefault(groupnum) ?? new Group("");
  public Group this[string groupname] => FindGroup(groupname) ?? new Group("");
  public IEnumerable<string> Keys => items.Select(group => group.Name);
  public IEnumerable<Group> Values => items;
  public bool ContainsKey(string key) => FindGroup(key) != null;
  ${writeListMembers('Group')}
}

${writeEach(['Capture', 'Match'], writeCollection)}
`;
