import {
  ITERATION_MEMBERS,
  writeConstOverloads,
  writeEach,
  COMPARISONS,
  writeCharacterAliases,
  writeComparisons,
} from './writeRepeated';

const SEARCHES = Object.entries({
  find_first_of: '1, true',
  find_first_not_of: '1, false',
  find_last_of: '-1, true',
  find_last_not_of: '-1, false',
});
const EXCEPTIONS = Object.entries({
  invalid_argument: 'logic_error',
  domain_error: 'logic_error',
  length_error: 'logic_error',
  out_of_range: 'logic_error',
  range_error: 'runtime_error',
  overflow_error: 'runtime_error',
  underflow_error: 'runtime_error',
});
const FIXED_MESSAGES = Object.entries({
  bad_alloc: 'std::bad_alloc',
  bad_cast: 'std::bad_cast',
  bad_exception: 'std::bad_exception',
  bad_typeid: 'std::bad_typeid',
  bad_function_call: 'bad_function_call',
  bad_optional_access: 'bad optional access',
  bad_variant_access: 'std::get: wrong index for variant',
  bad_weak_ptr: 'bad_weak_ptr',
});
const INTEGER_PARSERS = Object.entries({
  stoi: 'int',
  stol: 'long',
  stoll: 'long long',
  stoul: 'unsigned long',
  stoull: 'unsigned long long',
});

function getSearchStart(name: string): string {
  return /last|rfind/.test(name) ? 'npos' : '0';
}

export const STRINGS = String.raw`
__native __convertTextToCharacters(__native text);
__native __convertCharactersToText(__native characters);
__native __convertCharacterToText(char character);
__native __readCString(const char* text);
__native __sliceCharacters(__native characters, int start, int count);
__native __createFilledArray(int length, __native value);

__native __formatPrintf(__native format, __native values);
__native __encodeByteText(__native text);
__native __decodeByteText(__native text);
int __compareCharacters(__native first, __native second);
int __findCharacters(__native characters, __native pattern, int start, int step);
void __replaceCharacters(__native characters, int start, int count, __native replacement);
void __appendCharacters(__native characters, __native suffix);
void __assignCharacters(__native characters, __native source);
void __writeCString(char* target, __native text);
int __checkArrayLength(int length);
__native __describeCppException(__native exception, __native message);
__native __mangleTypeName(__native key);

namespace std {

class string_view;
class string {
  __native items;
  inline int __count() const { return __length(items) - 1; }
  inline int __clamp(size_t position) const { return position > 2147483647 ? 2147483647 : int(position); }
  inline int __limit(int position, int count) const { return count < 0 || count > __count() - position ? __count() - position : count; }
  void __check(const char* name, int position) const {
    if (position < 0 || position > __count()) __throw_out_of_range("basic_string::%s: __pos (which is %zu) > this->size() (which is %zu)", name, size_t(position), size());
  }
  size_t __find_any(const string& choices, size_t start, int step, bool is_member) const {
    for (int i = step < 0 ? std::min(__clamp(start), __count() - 1) : __clamp(start); i >= 0 && i < __count(); i += step) if ((choices.find((*this)[i]) != npos) == is_member) return i;
    return npos;
  }
public:
  typedef char value_type, *iterator;
  typedef const char* const_iterator;
  static constexpr size_t npos = -1;
  string() : items(__array(0)) {}
  string(__adopted, __native characters) : items(characters) {}
  string(const char* text) : items(__convertTextToCharacters(__readCString(text))) {}
  string(const char* text, int count) : string(text, text + count) {}
  string(int count, char character) : items(__createFilledArray(count + 1, character)) { (*this)[count] = 0; }
  string(const string& other) : items(__call<__native>(other.items, "slice")) {}
  string(string&& other) : items(other.items) { other.items = __array(0); }
  string(const string& other, int start, int count = -1) : string(other.substr(start, count)) {}
  template <class View> explicit string(const View& view) requires(__is_same<View, string_view>()) : string(view.begin(), view.end()) {}
  template <class View> string& operator=(const View& view) requires(__is_same<View, string_view>()) { return *this = string(view); }
  string(initializer_list<char> characters) : string(characters.begin(), characters.end()) {}
  template <class It> string(It first, It last) requires(!__is_arithmetic<It>()) : string() { for (; first != last; ++first) push_back(*first); }
  static inline string __from_text(__native text) { return string(__adopted(), __convertTextToCharacters(text)); }
  inline __native __to_text() const { return __convertCharactersToText(items); }
  string& operator=(const string& other) { __assignCharacters(items, other.items); return *this; }
  string& operator=(string&& other) { if (other.__count() < 16) *this = other; else items = other.items; other.items = __array(0); return *this; }
  string& operator=(const char* text) { return *this = string(text); }
  string& operator=(char character) { return *this = string(1, character); }
  string& operator=(initializer_list<char> characters) { return *this = string(characters); }
  string& assign(initializer_list<char> characters) { return *this = characters; }
  size_t max_size() const { return LONG_MAX / 2; }
  template <class... A> string& assign(A... values) { return *this = string(values...); }

  inline size_t size() const { return __count(); }
  inline size_t length() const { return __count(); }
  inline bool empty() const { return __count() == 0; }
  ${writeConstOverloads(`inline CONST char& operator[](int index) CONST { return __at<char>(items, index); }
  CONST char& at(int index) CONST {
    if (index < 0 || index >= __count()) __throw_out_of_range("basic_string::at: __n (which is %zu) >= this->size() (which is %zu)", size_t(index), size());
    return (*this)[index];
  }
  inline CONST char& front() CONST { return (*this)[0]; }
  inline CONST char& back() CONST { return (*this)[__count() - 1]; }
  inline CONST char* data() CONST { return &(*this)[0]; }
  inline ITERATOR begin() CONST { return &(*this)[0]; }
  inline ITERATOR end() CONST { return &(*this)[__count()]; }`)}
  ${ITERATION_MEMBERS}
  inline const char* c_str() const { return data(); }
  void reserve(int count) {}
  void shrink_to_fit() {}
  void clear() { erase(); }
  void resize(int count, char filler = 0) { if (count >= 0 && count < __count()) erase(count); else append(count - __count(), filler); }
  void swap(string& other) { __exchange(items, other.items); }
  void push_back(char character) { (*this)[__checkArrayLength(__count())] = character; __call(items, "push", 0); }
  void pop_back() { back() = 0; __call(items, "pop"); }
  string& operator+=(const string& text) { __appendCharacters(items, text.items); return *this; }
  string& operator+=(const char* text) { return *this += string(text); }
  string& operator+=(char character) { push_back(character); return *this; }
  string& append(const string& text) { return *this += text; }
  string& operator+=(initializer_list<char> characters) { return *this += string(characters); }
  template <class View> string& append(View text) requires(__is_same<View, string_view>()) { return *this += string(text); }
  template <class A, class B, class... C> string& append(const A& first, B second, C... rest) { return *this += string(first, second, rest...); }
  string& replace(int start, int count, const string& text) { __check("replace", start); __replaceCharacters(items, start, __limit(start, count), text.items); return *this; }
  template <class B, class... C> string& replace(int start, int count, const string& text, B second, C... rest) { return replace(start, count, string(text, second, rest...)); }
  string& replace(int start, int count, int repeat_count, char character) { return replace(start, count, string(repeat_count, character)); }
  template <class C, class D, class... A> string& replace(C* first, D* last, const A&... values) { return replace(first - begin(), last - first, string(values...)); }
  string& insert(int start, const string& text) { __check("insert", start); return replace(start, 0, text); }
  template <class A, class B, class... C> string& insert(int start, const A& first, B second, C... rest) { return insert(start, string(first, second, rest...)); }
  template <class C> char* insert(C* position, char character) { return insert(position, 1, character); }
  template <class C, class A, class B> char* insert(C* position, A first, B second) { int start = position - begin(); insert(start, string(first, second)); return begin() + start; }
  string& erase(int start = 0, int count = -1) { __check("erase", start); return replace(start, count, string()); }
  template <class C> char* erase(C* position) { return erase(position, position + 1); }
  template <class C, class D> char* erase(C* first, D* last) { int start = first - begin(); erase(start, last - first); return begin() + start; }
  string substr(int start = 0, int count = -1) const { __check("substr", start); return string(__adopted(), __sliceCharacters(items, start, __limit(start, count))); }
  size_t copy(char* target, int count, int start = 0) const { string part = substr(start, count); std::copy(part.begin(), part.end(), target); return part.size(); }
  inline int compare(const string& other) const { return __compareCharacters(items, other.items); }
  int compare(int start, int count, const string& other, int other_start = 0, int other_count = -1) const { return substr(start, count).compare(other.substr(other_start, other_count)); }
  ${writeEach(
    Object.entries({ find: 1, rfind: -1 }),
    ([
      name,
      step,
    ]) => `size_t ${name}(const string& text, size_t start = ${getSearchStart(name)}) const { return __findCharacters(items, text.items, __clamp(start), ${step}); }
  size_t ${name}(const char* text, size_t start, int count) const { return ${name}(string(text, count), start); }
  template <class View> size_t ${name}(View text, size_t start = ${getSearchStart(name)}) const requires(__is_same<View, string_view>()) { return ${name}(string(text), start); }
  size_t ${name}(char character, size_t start = ${getSearchStart(name)}) const { return __findCharacters(items, __array(character, 0), __clamp(start), ${step}); }`,
  )}
  ${writeEach(
    SEARCHES,
    ([
      name,
      options,
    ]) => `size_t ${name}(const string& choices, size_t start = ${getSearchStart(name)}) const { return __find_any(choices, start, ${options}); }
  size_t ${name}(char choice, size_t start = ${getSearchStart(name)}) const { return ${name}(string(1, choice), start); }`,
  )}
};
${writeEach(['const string&', 'const char*', 'char'], (type) => `string operator+(const string& a, ${type} b) { string sum = a; sum += b; return sum; }`)}
${writeEach(['const string&', 'const char*', 'char'], (type) => `string operator+(string&& a, ${type} b) { a += b; return std::move(a); }`)}
string operator+(const char* a, const string& b) { string sum = a; sum += b; return sum; }
string operator+(char a, const string& b) { string sum(1, a); sum += b; return sum; }
${writeEach(
  COMPARISONS,
  (
    operator,
  ) => `inline bool operator${operator}(const string& a, const string& b) { return a.compare(b) ${operator} 0; }
inline bool operator${operator}(const string& a, const char* b) { return a.compare(b) ${operator} 0; }
inline bool operator${operator}(const char* a, const string& b) { return string(a).compare(b) ${operator} 0; }`,
)}
inline void swap(string& a, string& b) { a.swap(b); }

class string_view {
  const char* characters;
  int count;
public:
  typedef char value_type;
  typedef const char *iterator, *const_iterator;
  static constexpr size_t npos = -1;
  constexpr string_view(const char* text = "") : characters(text), count(__length(__readCString(text))) {}
  constexpr string_view(const char* text, int length) : characters(text), count(length) {}
  string_view(const string& text) : characters(text.data()), count(text.size()) {}
  inline size_t size() const { return count; }
  inline size_t length() const { return count; }
  inline bool empty() const { return count == 0; }
  inline char operator[](int index) const { return characters[index]; }
  char front() const { return characters[0]; }
  char at(int index) const { if (index < 0 || index >= count) __throw_out_of_range("basic_string_view::at: __pos (which is %zu) >= this->size() (which is %zu)", size_t(index), size()); return characters[index]; }
  char back() const { return characters[count - 1]; }
  const char* data() const { return characters; }
  const char* begin() const { return characters; }
  const char* end() const { return characters + count; }
  ${ITERATION_MEMBERS}
  void remove_prefix(int length) { characters += length; count -= length; }
  void remove_suffix(int length) { count -= length; }
  string_view substr(int start = 0, int length = -1) const { return string_view(characters + start, string(*this).substr(start, length).size()); }
  int compare(string_view other) const { return string(*this).compare(string(other)); }
  ${writeEach(
    ['find', 'rfind', ...SEARCHES.map(([name]) => name)],
    (
      name,
    ) => `size_t ${name}(string_view text, size_t start = ${getSearchStart(name)}) const { return string(*this).${name}(string(text), start); }
  size_t ${name}(char character, size_t start = ${getSearchStart(name)}) const { return string(*this).${name}(character, start); }`,
  )}
};
${writeEach(COMPARISONS, (operator) => `bool operator${operator}(string_view a, string_view b) { return a.compare(b) ${operator} 0; }`)}
template <class View> string& operator+=(string& a, View b) requires(__is_same<View, string_view>()) { return a += string(b); }

template <class C> struct char_traits { static size_t length(const C* text) { return strlen(text); } static int eof() { return -1; } };
${writeCharacterAliases(['string', 'string_view'])}

class exception {
public:
  virtual ~exception() = default;
  virtual const char* what() const { return "std::exception"; }
};
${writeEach(
  ['logic_error', 'runtime_error'],
  (name) => `class ${name} : public exception {
  string message;
public:
  explicit ${name}(const string& text) : message(text) {}
  explicit ${name}(const char* text) : message(text) {}
  const char* what() const override { return message.c_str(); }
};`,
)}
${writeEach(EXCEPTIONS, ([name, base]) => `struct ${name} : ${base} { explicit ${name}(const string& text) : ${base}(text) {} explicit ${name}(const char* text) : ${base}(text) {} };`)}
${writeEach(FIXED_MESSAGES, ([name, message]) => `struct ${name} : exception { const char* what() const override { return "${message}"; } };`)}
template <class... A> string __format(const char* format, A... values) { return string::__from_text(__formatPrintf(__readCString(format), __array(values...))); }
template <class... A> void __throw_out_of_range(const char* format, A... values) { throw out_of_range(__format(format, values...)); }

${writeEach(['int', 'unsigned', 'long', 'unsigned long', 'long long', 'unsigned long long'], (type) => `string to_string(${type} value) { return string::__from_text(__call<__native>(value, "toString")); }`)}
${writeEach(['double', 'long double'], (type) => `string to_string(${type} value) { return __format("%${type === 'double' ? '' : 'L'}f", value); }`)}
template <class T> T __parse_number(const char* name, const string& text, size_t* end, int radix) {
  __stream& input = *__createStream(text.__to_text());
  input.skip_spaces();
  T value = input.template read_number<T>(radix);
  if (input.state & 4) { if (value == 0) throw invalid_argument(name); throw out_of_range(name); }
  if (end) *end = input.readPosition;
  return value;
}
${writeEach(INTEGER_PARSERS, ([name, type]) => `${type} ${name}(const string& text, size_t* end = nullptr, int radix = 10) { return __parse_number<${type}>("${name}", text, end, radix); }`)}
${writeEach(Object.entries({ stof: 'float', stod: 'double', stold: 'long double' }), ([name, type]) => `${type} ${name}(const string& text, size_t* end = nullptr) { return __parse_number<${type}>("${name}", text, end, -1); }`)}

class type_info {
  string key; public: explicit type_info(__native text) : key(string::__from_text(text)) {}
  const char* name() const { return string::__from_text(__mangleTypeName(key.__to_text())).c_str(); }
  size_t hash_code() const { return __hashText(__mangleTypeName(key.__to_text())); }
  bool operator==(const type_info& other) const { return key == other.key; }
  bool operator!=(const type_info& other) const { return key != other.key; }
};
class type_index {
  type_info type;
public:
  type_index(const type_info& source) : type(source) {}
  const char* name() const { return type.name(); }
  size_t hash_code() const { return type.hash_code(); }
};
${writeComparisons('', 'type_index', 'a.type == b.type', 'strcmp(a.name(), b.name()) < 0')}
}
std::type_info __get_type_info(__native key) { return std::type_info(key); }
class __builtin_va_list {
  __native values = __array(), type_keys = __array();
  int index = 0;
public:
  template <class T> T __builtin_take() {
    if (index >= __length(values) || __as<int>(__at<__native>(type_keys, index)) != __as<int>(__type_key<T>())) __throwFault(__text("invalidArgument"), __text("va_arg does not match the type of the next argument"));
    return __at<T>(values, index++);
  }
};
typedef __builtin_va_list va_list;

template <class T> inline auto __promote(T value) { if constexpr (__is_same<T, float>()) return double(value); else if constexpr (__is_arithmetic<T>() || __is_enum<T>()) return +value; else return value; }
template <class... A> va_list __pack_arguments(A... values) {
  va_list list;
  list.values = __array(__promote(values)...);
  list.type_keys = __array(__type_key<decltype(__promote(values))>()...);
  return list;
}
namespace std {
class exception_ptr {
  __native thrown = __as<__native>(nullptr);
public:
  exception_ptr(nullptr_t = nullptr) {}
  exception_ptr(const exception_ptr& other) : exception_ptr(__adopted(), other.thrown) {}
  exception_ptr(__adopted, __native exception) : thrown(exception) { if (*this) __retainException(thrown, false); }
  ~exception_ptr() { if (*this) __releaseException(thrown); }
  exception_ptr& operator=(exception_ptr other) { __exchange(thrown, other.thrown); return *this; }
  explicit operator bool() const { return __as<void*>(thrown) != nullptr; }
};
exception_ptr current_exception() { return exception_ptr(__adopted(), __current_exception()); }
void rethrow_exception(exception_ptr pointer) { __rethrow(pointer.thrown); }
template <class T> exception_ptr make_exception_ptr(T value) { try { throw value; } catch (...) { return current_exception(); } }
}
void __retainException(__native exception, bool is_caught);
void __releaseException(__native exception);
void __throw_bad_typeid() { throw std::bad_typeid(); }
void __throw_bad_cast() { throw std::bad_cast(); }
__native __describe_exception(__native thrown, std::exception* standard) { return __describeCppException(thrown, standard ? __decodeByteText(__readCString(standard->what())) : __as<__native>(nullptr)); }
void __fail_assertion(const char* condition) { __throwFault(__text("invalidArgument"), __decodeByteText(std::__format("Assertion failed: %s", condition).__to_text())); }
`;
