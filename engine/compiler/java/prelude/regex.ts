import { writeEach } from '../../classModel/writeRepeated';

export const REGEX = String.raw`
package java.util.regex;

public final class Pattern {
  public static final int CASE_INSENSITIVE = 2, COMMENTS = 4, MULTILINE = 8, LITERAL = 16, DOTALL = 32, UNICODE_CASE = 64;
  private static final int MAX_CACHED_COUNT = 256;
  private static final Map<String, Pattern> cache = new HashMap<>();
  private final String source;
  final NativePattern compiled;
  private Pattern(String source, int flags) {
    if ((flags & ~0x7e) != 0) Native.throwFault("unsupported", "the pattern flags " + flags);
    this.source = source;
    compiled = Native.compileJavaPattern(source, flags, Native.findClosure((Runnable) Native::checkBudget));
  }
  public static Pattern compile(String regex) {
    if (cache.size() > MAX_CACHED_COUNT) cache.clear();
    return cache.computeIfAbsent(regex, source -> new Pattern(source, 0));
  }
  public static Pattern compile(String regex, int flags) { return new Pattern(regex, flags); }
  public static boolean matches(String regex, CharSequence input) { return compile(regex).matcher(input).matches(); }
  public static String quote(String text) { return "\\Q" + text + "\\E"; }
  public Matcher matcher(CharSequence input) { return new Matcher(this, input.toString()); }
  public String pattern() { return source; }
  public String toString() { return source; }
  public Predicate<String> asPredicate() { return text -> matcher(text).find(); }
  public Predicate<String> asMatchPredicate() { return text -> matcher(text).matches(); }
  public Stream<String> splitAsStream(CharSequence input) { return Arrays.stream(split(input)); }
  public String[] split(CharSequence input) { return split(input, 0); }
  public String[] split(CharSequence input, int limit) {
    String text = input.toString();
    String[] parts = {};
    int start = 0;
    for (Matcher match = matcher(text); (limit <= 0 || parts.length < limit - 1) && match.find(); start = match.end()) {
      if (match.end() > 0) Native.asList(parts).push(text.slice(start, match.start()));
    }
    Native.asList(parts).push(text.substring(start));
    while (limit == 0 && start > 0 && parts.length > 0 && parts[parts.length - 1].isEmpty()) Native.asList(parts).pop();
    return parts;
  }
}

public class PatternSyntaxException extends IllegalArgumentException { PatternSyntaxException() {} }

public interface MatchResult {
  int start();
  int end();
  int start(int index);
  int end(int index);
  String group();
  String group(int index);
  int groupCount();
}

public final class Matcher implements MatchResult {
  private final Pattern pattern;
  private String text;
  private NativeMatch latest;
  private int searchIndex, appendIndex;
  Matcher(Pattern pattern, String text) { this.pattern = pattern; this.text = text; }
  private boolean search(int start, String mode) {
    latest = start > text.length() ? null : pattern.compiled.match(text, start, mode);
    if (latest != null) searchIndex = latest.end + (latest.start < latest.end ? 0 : latest.end < text.length() && text.codePointAt(latest.end) > 0xffff ? 2 : 1);
    return latest != null;
  }
  public boolean matches() { return search(0, "whole"); }
  public boolean lookingAt() { return search(0, "prefix"); }
  public boolean find() { return search(searchIndex, "find"); }
  public boolean find(int start) {
    if (start < 0 || start > text.length()) throw new IndexOutOfBoundsException("Illegal start index");
    return search(start, "find");
  }
  public Matcher reset() { return reset(text); }
  public Matcher reset(CharSequence input) { text = input.toString(); latest = null; searchIndex = appendIndex = 0; return this; }
  private NativeMatch getMatch() {
    if (latest == null) throw new IllegalStateException("No match found");
    return latest;
  }
  private NativeMatch getAvailableMatch() {
    if (latest == null) throw new IllegalStateException("No match available");
    return latest;
  }
  public int start() { return getAvailableMatch().start; }
  public int end() { return getAvailableMatch().end; }
  private boolean isSnapshot;
  public String toString() { if (isSnapshot) throw Helpers.failUnsupported("the text of a MatchResult"); return "java.util.regex.Matcher[pattern=" + pattern + " region=0," + text.length() + " lastmatch=" + (latest == null ? "" : group()) + "]"; }
  ${writeEach(
    [...['start', 'end'].entries()],
    ([
      side,
      name,
    ]) => `public int ${name}(int index) { getAvailableMatch(); group(index); return latest.getBound(index, ${side}); }
  public int ${name}(String name) { return ${name}(getGroupIndex(name)); }`,
  )}
  public Pattern pattern() { return pattern; }
  public String group() { return group(0); }
  public String group(int index) {
    getMatch();
    if (index < 0 || index > groupCount()) throw new IndexOutOfBoundsException("No group " + index);
    return latest.getGroup(index);
  }
  public String group(String name) { return group(getGroupIndex(name)); }
  private int getGroupIndex(String name) {
    getMatch();
    int index = pattern.compiled.findGroupIndex(name);
    if (index < 0) throw new IllegalArgumentException("No group with name <" + name + ">");
    return index;
  }
  public int groupCount() { return pattern.compiled.groupCount; }
  public MatchResult toMatchResult() { Matcher result = (Matcher) Native.cloneObject(this); result.isSnapshot = true; return result; }
  public Stream<MatchResult> results() { return Stream.generate(() -> find() ? toMatchResult() : null).takeWhile(Objects::nonNull); }
  public static String quoteReplacement(String text) { return text.replace("\\", "\\\\").replace("$", "\\$"); }

  private String takeReplacement(String replacement) {
    String output = text.slice(appendIndex, start());
    for (int index = 0; index < replacement.length(); index++) {
      char character = replacement.charAt(index);
      if (character != '$') output += character == '\\' ? replacement.charAt(++index) : character;
      else if (!replacement.startsWith("{", ++index)) {
        int number = index < replacement.length() ? Character.digit(replacement.charAt(index), 10) : -1;
        if (number < 0) throw new IllegalArgumentException("Illegal group reference");
        while (index + 1 < replacement.length() && Character.isDigit(replacement.charAt(index + 1)) && 10 * number + replacement.charAt(index + 1) - '0' <= groupCount()) number = 10 * number + replacement.charAt(++index) - '0';
        output += Objects.toString(group(number), "");
      } else output += Objects.toString(group(replacement.substring(index + 1, index = replacement.indexOf('}', index))), "");
    }
    appendIndex = end();
    return output;
  }
  public String replaceAll(String replacement) { return replaceAll(match -> replacement); }
  public String replaceAll(Function<MatchResult, String> replacer) {
    String output = "";
    for (reset(); find(); ) output += takeReplacement(replacer.apply(this));
    return output + text.substring(appendIndex);
  }
  public String replaceFirst(String replacement) { return reset().find() ? takeReplacement(replacement) + text.substring(appendIndex) : text; }
  ${writeEach(
    ['StringBuilder', 'StringBuffer'],
    (
      builder,
    ) => `public Matcher appendReplacement(${builder} output, String replacement) { output.append(takeReplacement(replacement)); return this; }
  public ${builder} appendTail(${builder} output) { return output.append(text.substring(appendIndex)); }`,
  )}
}
`;
