import { writeEach } from './writeRepeated';

/** A search cannot be interrupted, so a game, whose scripts have a time budget, lacks this part. */
export const REGEX = String.raw`
int __countRegexGroups(__native pattern);
__native __searchRegex(__native pattern, bool ignores_case, __native text, int start, bool is_whole);
namespace std {
namespace regex_constants { constexpr int icase = 1, optimize = 4, ECMAScript = 16, format_first_only = 1024; }
class regex {
  string pattern;
  int options;
public:
  static constexpr int icase = 1, optimize = 4, ECMAScript = 16;
  explicit regex(const string& source = "", int flags = ECMAScript) : pattern(source), options(flags) {
    if (__countRegexGroups(pattern.__to_text()) < 0) __throwFault(__text("invalidArgument"), ("Invalid std::regex: " + pattern).__to_text());
  }
  size_t mark_count() const { return __countRegexGroups(pattern.__to_text()); }
};

struct ssub_match {
  const char *first, *second;
  bool matched;
  string str() const { return string(first, second); }
  operator string() const { return str(); }
  long length() const { return second - first; }
  bool operator==(const string& text) const { return str() == text; }
  bool operator!=(const string& text) const { return str() != text; }
};
ostream& operator<<(ostream& stream, const ssub_match& group) { return stream << group.str(); }

class smatch {
  const char *start = nullptr, *stop = nullptr, *searched = nullptr;
  vector<ssub_match> groups;
  bool __search(const char* first, const char* last, int offset, const regex& expression, bool is_whole = false) {
    __native ranges = __searchRegex(expression.pattern.__to_text(), expression.options & regex::icase, string(first, last).__to_text(), offset, is_whole);
    start = first, stop = last, searched = first + offset;
    groups.clear();
    for (int i = 0; i < __length(ranges); i += 2) groups.push_back(__at<int>(ranges, i) < 0 ? ssub_match{last, last, false} : ssub_match{first + __at<int>(ranges, i), first + __at<int>(ranges, i + 1), true});
    return !empty();
  }
  bool __search_next(const regex& expression) {
    const char* previous_end = groups[0].second;
    bool is_found = __search(start, stop, previous_end - start + (length() == 0), expression);
    searched = previous_end;
    return is_found;
  }
public:
  size_t size() const { return groups.size(); }
  bool empty() const { return groups.empty(); }
  ssub_match operator[](size_t index) const { return index < size() ? groups[index] : ssub_match{stop, stop, false}; }
  string str(size_t index = 0) const { return (*this)[index].str(); }
  long position(size_t index = 0) const { return (*this)[index].first - start; }
  long length(size_t index = 0) const { return (*this)[index].length(); }
  ssub_match prefix() const { return {searched, groups[0].first, searched != groups[0].first}; }
  ssub_match suffix() const { return {groups[0].second, stop, groups[0].second != stop}; }
  const ssub_match* begin() const { return groups.begin(); }
  const ssub_match* end() const { return groups.end(); }
  string format(const string& text) const {
    string result;
    for (int i = 0; i < text.size(); i++) {
      char next = text[i] == '$' ? text[i + 1] : 0;
      if (isdigit(next)) { int index = text[++i] - '0'; if (isdigit(text[i + 1])) index = 10 * index + text[++i] - '0'; result += str(index); }
      else if (next == '&' || next == '$' || next == '\'' || next == 96) result += next == '&' ? str() : next == '$' ? string("$") : next == 96 ? prefix().str() : suffix().str(), i++;
      else result += text[i];
    }
    return result;
  }
};
typedef smatch cmatch;
typedef ssub_match csub_match;

${writeEach(
  Object.entries({ match: true, search: false }),
  ([
    name,
    isWhole,
  ]) => `bool regex_${name}(const char* first, const char* last, smatch& result, const regex& expression) { return result.__search(first, last, 0, expression, ${isWhole}); }
bool regex_${name}(const char* first, const char* last, const regex& expression) { smatch result; return regex_${name}(first, last, result, expression); }
bool regex_${name}(string_view text, smatch& result, const regex& expression) { return regex_${name}(text.begin(), text.end(), result, expression); }
bool regex_${name}(string_view text, const regex& expression) { return regex_${name}(text.begin(), text.end(), expression); }`,
)}

class sregex_iterator {
  const regex* expression = nullptr;
  smatch current;
public:
  sregex_iterator() {}
  sregex_iterator(const char* first, const char* last, const regex& source) : expression(&source) { regex_search(first, last, current, source); }
  const smatch& operator*() const { return current; }
  const smatch* operator->() const { return &current; }
  sregex_iterator& operator++() { current.__search_next(*expression); return *this; }
  sregex_iterator operator++(int) { sregex_iterator previous = *this; ++*this; return previous; }
  bool operator==(const sregex_iterator& other) const { return current.empty() ? other->empty() : !other->empty() && current.position() == other->position(); }
  bool operator!=(const sregex_iterator& other) const { return !(*this == other); }
};

// The group -1 selects the text between the matches.
class sregex_token_iterator {
  shared_ptr<vector<ssub_match>> tokens = make_shared<vector<ssub_match>>();
  int index = 0;
public:
  sregex_token_iterator() {}
  sregex_token_iterator(const char* first, const char* last, const regex& expression, int group = 0) {
    ssub_match rest{first, last, true};
    for (sregex_iterator match(first, last, expression); !match->empty(); rest = match->suffix(), ++match) tokens->push_back(group < 0 ? match->prefix() : (*match)[group]);
    if (group < 0 && rest.matched) tokens->push_back(rest);
  }
  const ssub_match& operator*() const { return (*tokens)[index]; }
  const ssub_match* operator->() const { return &**this; }
  sregex_token_iterator& operator++() { index++; return *this; }
  sregex_token_iterator operator++(int) { sregex_token_iterator previous = *this; index++; return previous; }
  bool operator==(const sregex_token_iterator& other) const { return tokens->size() - index == other.tokens->size() - other.index; }
  bool operator!=(const sregex_token_iterator& other) const { return !(*this == other); }
};

string regex_replace(const string& text, const regex& expression, const string& replacement, int flags = 0) {
  string result, rest = text;
  for (sregex_iterator match(text.begin(), text.end(), expression); !match->empty(); ++match) {
    result += match->prefix().str() + match->format(replacement);
    rest = match->suffix().str();
    if (flags & regex_constants::format_first_only) break;
  }
  return result + rest;
}
}
`;
