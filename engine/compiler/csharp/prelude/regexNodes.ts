/** A backtracking matcher. Each node calls `next` with the positions at which it can end, best first. */
export const REGEX_NODES = String.raw`
namespace System.Text.RegularExpressions;

sealed class MatchState(string text, int searchStart) {
  public readonly string Text = text;
  public readonly int SearchStart = searchStart;
  /// Every capture so far, oldest first. Backtracking removes them again.
  public readonly List<(int Number, int Start, int End)> Captures = new();
  public void DropCaptures(int keptCount) => Captures.RemoveRange(keptCount, Captures.Count - keptCount);
}

abstract class PatternNode {
  /// Returns whether a call of next did.
  public abstract bool Match(MatchState state, int position, Func<int, bool> next);
}

sealed class CharacterNode(Func<char, bool> test, int direction) : PatternNode {
  public int Direction => direction;
  public bool IsAt(string text, int position) {
    int index = direction > 0 ? position : position - 1;
    return index >= 0 && index < text.Length && test(text[index]);
  }
  public override bool Match(MatchState state, int position, Func<int, bool> next) => IsAt(state.Text, position) && next(position + direction);
}

sealed class SequenceNode(List<PatternNode> items) : PatternNode {
  public override bool Match(MatchState state, int position, Func<int, bool> next) => MatchFrom(0, state, position, next);
  bool MatchFrom(int index, MatchState state, int position, Func<int, bool> next) =>
    index == items.Count ? next(position) : items[index].Match(state, position, end => MatchFrom(index + 1, state, end, next));
}

sealed class AlternationNode(List<PatternNode> alternatives) : PatternNode {
  public override bool Match(MatchState state, int position, Func<int, bool> next) => alternatives.Exists(node => node.Match(state, position, next));
}

sealed class RepetitionNode(PatternNode body, int minimum, int maximum, bool isLazy) : PatternNode {
  public override bool Match(MatchState state, int position, Func<int, bool> next) =>
    body is CharacterNode character ? MatchCharacters(character, state.Text, position, next) : MatchFrom(0, state, position, next);
  /// Needs no recursion, so a long run cannot overflow the stack.
  bool MatchCharacters(CharacterNode character, string text, int position, Func<int, bool> next) {
    int count = 0;
    for (; count < maximum && character.IsAt(text, position + count * character.Direction); count++) {
      if (isLazy && count >= minimum && next(position + count * character.Direction)) return true;
    }
    for (int least = isLazy ? Math.Max(count, minimum) : minimum; count >= least; count--) {
      if (next(position + count * character.Direction)) return true;
    }
    return false;
  }
  bool MatchFrom(int count, MatchState state, int position, Func<int, bool> next) {
    if (isLazy && count >= minimum && next(position)) return true;
    // An iteration that matched nothing is the last one.
    if (count < maximum && body.Match(state, position, end => end == position && count + 1 >= minimum ? next(end) : MatchFrom(count + 1, state, end, next))) return true;
    return !isLazy && count >= minimum && next(position);
  }
}

sealed class CaptureNode : PatternNode {
  public string Name;
  public int Number;
  public PatternNode Body;
  public override bool Match(MatchState state, int position, Func<int, bool> next) => Body.Match(state, position, end => {
    int earlierCount = state.Captures.Count;
    state.Captures.Add((Number, Math.Min(position, end), Math.Max(position, end)));
    if (next(end)) return true;
    state.DropCaptures(earlierCount);
    return false;
  });
}

/// An atomic group or a lookaround. Only the first match of its body counts.
sealed class AtomicNode(PatternNode body, bool isNegated, bool consumesText) : PatternNode {
  public override bool Match(MatchState state, int position, Func<int, bool> next) {
    int earlierCount = state.Captures.Count, bodyEnd = position;
    bool isFound = body.Match(state, position, end => (bodyEnd = end) >= 0);
    if (isFound != isNegated && next(consumesText ? bodyEnd : position)) return true;
    state.DropCaptures(earlierCount);
    return false;
  }
}

/// The kind is the letter of an escape, or the anchor of a line.
sealed class AnchorNode(char kind) : PatternNode {
  static bool IsWordAt(string text, int index) => index >= 0 && index < text.Length && CharacterSets.IsWord(text[index]);
  public override bool Match(MatchState state, int position, Func<int, bool> next) {
    string text = state.Text;
    bool holds = kind switch {
      'A' => position == 0,
      'G' => position == state.SearchStart,
      'z' => position == text.Length,
      'Z' => position == text.Length || (position == text.Length - 1 && text[position] == '\n'),
      '^' => position == 0 || text[position - 1] == '\n',
      '$' => position == text.Length || text[position] == '\n',
      _ => IsWordAt(text, position - 1) != IsWordAt(text, position) == (kind == 'b'),
    };
    return holds && next(position);
  }
}

sealed class BackreferenceNode(string name, int direction, bool ignoresCase) : PatternNode {
  public string Name => name;
  public int Number;
  public override bool Match(MatchState state, int position, Func<int, bool> next) {
    int index = state.Captures.FindLastIndex(capture => capture.Number == Number);
    if (index < 0) return false;
    string captured = state.Text.Slice(state.Captures[index].Start, state.Captures[index].End);
    int end = position + direction * captured.Length;
    StringComparison comparison = ignoresCase ? StringComparison.OrdinalIgnoreCase : StringComparison.Ordinal;
    return end >= 0 && captured.Equals(state.Text.Slice(Math.Min(position, end), Math.Max(position, end)), comparison) && next(end);
  }
}
`;
