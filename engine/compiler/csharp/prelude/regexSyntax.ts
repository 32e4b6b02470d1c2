/**
 * Parses a pattern of .NET into nodes. The matcher is prelude code and not the engine's `RegExp`, so
 * that the time limit can stop a pattern that backtracks without end.
 */
export const REGEX_SYNTAX = String.raw`
namespace System.Text.RegularExpressions;

sealed class PatternParser(string source, RegexOptions options) {
  readonly List<CaptureNode> unnamedGroups = new(), namedGroups = new();
  readonly List<BackreferenceNode> backreferences = new();
  int offset;
  /// Inside a lookbehind, the nodes match from right to left.
  int direction = 1;
  /// The name of each group by its number. Named groups come after the others.
  public readonly List<string> GroupNames = new() { "0" };

  public PatternNode ParsePattern() {
    PatternNode root = ParseAlternatives();
    if (offset < source.Length) Refuse();
    foreach (CaptureNode group in unnamedGroups.Concat(namedGroups)) {
      group.Name ??= GroupNames.Count.ToString();
      if (!GroupNames.Contains(group.Name)) GroupNames.Add(group.Name);
      group.Number = GroupNames.IndexOf(group.Name);
    }
    foreach (BackreferenceNode reference in backreferences) {
      reference.Number = int.TryParse(reference.Name, out int number) ? number : GroupNames.IndexOf(reference.Name);
      if (reference.Number < 0 || reference.Number >= GroupNames.Count) Refuse();
    }
    return root;
  }

  PatternNode Refuse() {
    Native.ThrowFault("unsupported", "the pattern '" + source + "' at offset " + offset);
    return null;
  }
  bool Has(RegexOptions option) => (options & option) != 0;
  bool IsAt(string text) => source.Slice(offset, offset + text.Length) == text;
  bool Accept(string text) {
    bool isAt = IsAt(text);
    if (isAt) offset += text.Length;
    return isAt;
  }
  char Advance() {
    if (offset >= source.Length) Refuse();
    return source[offset++];
  }
  string ReadWhile(Func<char, bool> test) {
    int start = offset;
    while (offset < source.Length && test(source[offset])) offset++;
    return source.Slice(start, offset);
  }
  string ReadName(string terminator) {
    string name = ReadWhile(CharacterSets.IsWord);
    if (name == "" || !Accept(terminator)) Refuse();
    return name;
  }
  void SkipTrivia() {
    for (int start = -1; start != offset; ) {
      start = offset;
      if (Accept("(?#")) {
        ReadWhile(character => character != ')');
        Advance();
      }
      if (!Has(RegexOptions.IgnorePatternWhitespace)) continue;
      ReadWhile(character => char.IsWhiteSpace(character));
      if (IsAt("#")) ReadWhile(character => character != '\n');
    }
  }

  PatternNode ParseAlternatives() {
    var alternatives = new List<PatternNode>();
    do {
      var items = new List<PatternNode>();
      for (SkipTrivia(); offset < source.Length && !IsAt("|") && !IsAt(")"); SkipTrivia()) items.Add(ParseQuantifier(ParseAtom()));
      if (direction < 0) items.Reverse();
      alternatives.Add(new SequenceNode(items));
    } while (Accept("|"));
    return alternatives.Count == 1 ? alternatives[0] : new AlternationNode(alternatives);
  }
  PatternNode ParseQuantifier(PatternNode atom) {
    SkipTrivia();
    (int Minimum, int Maximum)? counts = Accept("*") ? (0, int.MaxValue) : Accept("+") ? (1, int.MaxValue) : Accept("?") ? (0, 1) : ScanCounts();
    if (counts == null) return atom;
    if (counts.Value.Minimum > counts.Value.Maximum) Refuse();
    return new RepetitionNode(atom, counts.Value.Minimum, counts.Value.Maximum, Accept("?"));
  }
  /// A brace that begins no valid quantifier is a literal.
  (int, int)? ScanCounts() {
    int start = offset;
    string minimum = Accept("{") ? ReadWhile(char.IsAsciiDigit) : "";
    string maximum = minimum != "" && Accept(",") ? ReadWhile(char.IsAsciiDigit) : minimum;
    if (minimum != "" && Accept("}")) return (int.Parse(minimum), maximum == "" ? int.MaxValue : int.Parse(maximum));
    offset = start;
    return null;
  }
  PatternNode ParseAtom() {
    if (ScanCounts() != null) Refuse();
    (bool isMultiline, bool isSingleline) = (Has(RegexOptions.Multiline), Has(RegexOptions.Singleline));
    char character = Advance();
    return character switch {
      '(' => ParseGroup(),
      '[' => new CharacterNode(ParseSet(), direction),
      '.' => new CharacterNode(other => isSingleline || other != '\n', direction),
      '^' => new AnchorNode(isMultiline ? '^' : 'A'),
      '$' => new AnchorNode(isMultiline ? '$' : 'Z'),
      '\\' => ParseEscape(),
      '*' or '+' or '?' => Refuse(),
      _ => CreateLiteral(character),
    };
  }
  PatternNode CreateLiteral(char character) => new CharacterNode(FoldCase(other => other == character), direction);
  Func<char, bool> FoldCase(Func<char, bool> test) =>
    Has(RegexOptions.IgnoreCase) ? character => test(character) || test(char.ToLower(character)) || test(char.ToUpper(character)) : test;

  PatternNode ParseGroupBody(int innerDirection, RegexOptions innerOptions) {
    (int outerDirection, RegexOptions outerOptions) = (direction, options);
    (direction, options) = (innerDirection, innerOptions);
    PatternNode body = ParseAlternatives();
    (direction, options) = (outerDirection, outerOptions);
    return Accept(")") ? body : Refuse();
  }
  PatternNode ParseCapture(string name) {
    if (name != null && char.IsDigit(name[0])) Refuse();
    var group = new CaptureNode { Name = name };
    (name == null ? unnamedGroups : namedGroups).Add(group);
    group.Body = ParseGroupBody(direction, options);
    return group;
  }
  PatternNode ParseGroup() {
    if (!Accept("?")) return Has(RegexOptions.ExplicitCapture) ? ParseGroupBody(direction, options) : ParseCapture(null);
    if (Accept(">")) return new AtomicNode(ParseGroupBody(direction, options), false, true);
    bool isBehind = IsAt("<=") || IsAt("<!");
    if (isBehind) offset++;
    if (IsAt("=") || IsAt("!")) {
      bool isNegated = Advance() == '!';
      return new AtomicNode(ParseGroupBody(isBehind ? -1 : 1, options), isNegated, false);
    }
    if (Accept("<")) return ParseCapture(ReadName(">"));
    if (Accept("'")) return ParseCapture(ReadName("'"));
    RegexOptions changed = options | ReadOptionLetters();
    if (Accept("-")) changed &= ~ReadOptionLetters();
    if (Accept(":")) return ParseGroupBody(direction, changed);
    options = changed;
    return Accept(")") ? new SequenceNode(new()) : Refuse();
  }
  /// The position of a letter is its bit in RegexOptions.
  RegexOptions ReadOptionLetters() => (RegexOptions)ReadWhile(letter => "imnsx".Contains(letter)).Aggregate(0, (bits, letter) => bits | 1 << "imn sx".IndexOf(letter));

  PatternNode ParseEscape() {
    if (ScanClassEscape() is Func<char, bool> test) return new CharacterNode(test, direction);
    char letter = Advance();
    if ("AZzbBG".Contains(letter)) return new AnchorNode(letter);
    if (letter != 'k' && letter is < '1' or > '9') return CreateLiteral(ReadEscapedCharacter(letter));
    string name = letter != 'k' ? letter + ReadWhile(char.IsAsciiDigit) : ReadName(Advance() == '<' ? ">" : "'");
    backreferences.Add(new BackreferenceNode(name, direction, Has(RegexOptions.IgnoreCase)));
    return backreferences[^1];
  }
  Func<char, bool> ScanClassEscape() {
    if (offset >= source.Length || !"dDwWsSpP".Contains(source[offset])) return null;
    char letter = Advance();
    Func<char, bool> test = CharacterSets.FindTest(letter is 'p' or 'P' && Accept("{") ? ReadName("}") : char.ToLower(letter).ToString());
    if (test == null) Refuse();
    Func<char, bool> folded = letter is 'p' or 'P' ? FoldCase(test) : test;
    return char.IsUpper(letter) ? character => !folded(character) : folded;
  }
  char ReadEscapedCharacter(char letter) {
    if (letter is 'x' or 'u') {
      string digits = string.Concat(Enumerable.Range(0, letter == 'x' ? 2 : 4).Select(_ => Advance()));
      if (!digits.All(char.IsAsciiHexDigit)) Refuse();
      return (char)Convert.ToInt32(digits, 16);
    }
    if (letter == '0' && ReadWhile(char.IsAsciiDigit) == "") return '\0';
    int controlIndex = "abtnvfr".IndexOf(letter);
    if (controlIndex < 0 && CharacterSets.IsWord(letter)) Refuse();
    return controlIndex < 0 ? letter : (char)('\a' + controlIndex);
  }
  char ReadSetCharacter() => Accept("\\") ? ReadEscapedCharacter(Advance()) : Advance();
  Func<char, bool> ParseSet() {
    bool isNegated = Accept("^");
    var tests = new List<Func<char, bool>>();
    Func<char, bool> subtracted = null;
    while (tests.Count == 0 || !Accept("]")) {
      if (subtracted != null) Refuse();
      if (tests.Count > 0 && Accept("-[")) subtracted = ParseSet();
      else tests.Add(ParseSetItem());
    }
    return character => tests.Exists(test => test(character)) != isNegated && subtracted?.Invoke(character) != true;
  }
  Func<char, bool> ParseSetItem() {
    int start = offset;
    if (Accept("\\") && ScanClassEscape() is Func<char, bool> test) return test;
    offset = start;
    char first = ReadSetCharacter(), last = !IsAt("-]") && !IsAt("-[") && Accept("-") ? ReadSetCharacter() : first;
    if (last < first) Refuse();
    return FoldCase(character => character >= first && character <= last);
  }
}

static class CharacterSets {
  public static bool IsWord(char character) => character < 128 ? char.IsAsciiLetterOrDigit(character) || character == '_' : Native.IsInCharacterClass(character, "word");
  /// Takes the letter of an escape or a Unicode category.
  public static Func<char, bool> FindTest(string name) => name switch {
    "w" => IsWord,
    "d" or "Nd" => char.IsDigit,
    "s" => char.IsWhiteSpace,
    "L" => char.IsLetter,
    "Lu" => char.IsUpper,
    "Ll" => char.IsLower,
    "N" => char.IsNumber,
    "P" => char.IsPunctuation,
    "S" => char.IsSymbol,
    "Z" => char.IsSeparator,
    "Cc" => char.IsControl,
    _ => null,
  };
}
`;
