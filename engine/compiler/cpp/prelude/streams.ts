import { FORMAT_FLAGS } from '../library/Stream';
import { writeEach, writeCharacterAliases } from './writeRepeated';

const INTEGER_TYPES = ['short', 'int', 'long', 'long long'].flatMap((type) => [
  type,
  `unsigned ${type}`,
]);
const CHARACTER_TYPES = ['char', 'signed char', 'unsigned char'];
const FLOAT_TYPES = ['float', 'double', 'long double'];
const FLAG_GROUPS = Object.entries({
  adjustfield: ['left', 'right', 'internal'],
  basefield: ['dec', 'hex', 'oct'],
  floatfield: ['fixed', 'scientific'],
});
const SWITCHES = [
  'boolalpha',
  'showbase',
  'showpoint',
  'showpos',
  'skipws',
  'unitbuf',
  'uppercase',
];

function writeManipulator(name: string, action: string): string {
  return `ios_base& ${name}(ios_base& stream) { stream.${action}; return stream; }`;
}

/** Declares library/Stream.ts. */
export const NATIVE_STREAM = String.raw`
extern struct __stream {
  __native text, groupSeparator, decimalPoint;
  int flags, width, precision, state, lastCount, readPosition, writePosition;
  char fill;
  inline void skip_spaces() { __call(this, "skipSpaces"); }
  template <class T> inline T read_number(int radix) {
    if constexpr (__is_floating<T>()) return __call<T>(this, "readFloat", int(sizeof(T)), radix < 0); else return __call<long>(this, "readInteger", int(sizeof(T)), __is_signed<T>(), radix);
  }
};
__stream* __createStream(__native text);
`;

export const STREAMS = String.raw`
void __writeOutput(__native text);
void __writeError(__native text);
int __readInputCharacter();
__native __convertCharacterToString(int character);
__native __joinTexts(__native first, __native second);
bool __has_exited = false, __has_read_input = false;

namespace std {
class ostream;
enum __device_t { __memory, __standard_output, __standard_error, __standard_input };
template <class C> class numpunct {
protected:
  virtual C do_thousands_sep() const { return ','; }
  virtual C do_decimal_point() const { return '.'; }
  virtual string do_grouping() const { return ""; }
};
// The "C" locale, whose punctuation of numbers a program can replace.
class locale {
  string separator;
  char point = '.';
public:
  locale(const string& name = "C") { if (name != "C" && name != "") __throwFault(__text("unsupported"), ("std::locale(\"" + name + "\")").__to_text()); }
  locale(const locale& base, numpunct<char>* facet) : separator(facet->do_grouping().empty() ? 0 : 1, facet->do_thousands_sep()), point(facet->do_decimal_point()) {
    if (facet->do_grouping().find_first_not_of('\3') != string::npos) __throwFault(__text("unsupported"), __text("A do_grouping other than groups of 3"));
  }
  static locale classic() { return locale(); }
};
${writeEach(['tolower', 'toupper'], (name) => `template <class C> C ${name}(C character, const locale& rules) { return ::${name}(character); }`)}
${writeEach('alpha digit alnum space upper lower punct'.split(' '), (name) => `template <class C> bool is${name}(C character, const locale& rules) { return ::is${name}(character); }`)}
class streambuf { __device_t device; __stream* data; };

class ios_base {
protected:
  __device_t device = __memory;
  __stream* data = __createStream(__text(""));
public:
  typedef int fmtflags, iostate, openmode;
  static constexpr int ${writeEach(Object.entries(FORMAT_FLAGS), ([name, value]) => `${name} = ${value}`, ', ')};
  static constexpr int ${writeEach(FLAG_GROUPS, ([name, flags]) => `${name} = ${flags.join(' | ')}`, ', ')};
  static constexpr int goodbit = 0, badbit = 1, eofbit = 2, failbit = 4;
  static constexpr int app = 1, ate = 2, binary = 4, in = 8, out = 16, trunc = 32;
  enum seekdir { beg, cur, end };
  ios_base(nullptr_t = nullptr) {}
  ios_base(const ios_base&) = delete;
  static bool sync_with_stdio(bool is_synchronized = true) { return true; }
  ostream* tie(ostream* other = nullptr) { return nullptr; }
  ${writeEach(
    Object.entries({ flags: 'int', width: 'long', precision: 'long', fill: 'char' }),
    ([name, type]) => `${type} ${name}() const { return data->${name}; }
  ${type} ${name}(${type} value) { ${type} previous = data->${name}; data->${name} = value; return previous; }`,
  )}
  int setf(int added, int mask = 0) { return flags((flags() & ~mask) | (mask ? added & mask : added)); }
  void unsetf(int removed) { data->flags &= ~removed; }
  void __copy_format(const __stream* source) { data->flags = source->flags; data->width = source->width; data->precision = source->precision; data->fill = source->fill; }
  ios_base& copyfmt(const ios_base& other) { __copy_format(other.data); return *this; }
  streambuf* rdbuf() const { streambuf* buffer = new streambuf(); buffer->device = device; buffer->data = data; return buffer; }
  streambuf* rdbuf(streambuf* buffer) { streambuf* previous = rdbuf(); device = buffer->device; data = buffer->data; __copy_format(previous->data); clear(); return previous; }
  int __locate(long offset, seekdir origin, int current) const { return offset + (origin == beg ? 0 : origin == cur ? current : __length(data->text)); }
  void imbue(const locale& rules) { data->groupSeparator = rules.separator.__to_text(); data->decimalPoint = __convertCharacterToText(rules.point); }
  locale getloc() const { locale rules; rules.separator = string::__from_text(data->groupSeparator); rules.point = string::__from_text(data->decimalPoint)[0]; return rules; }
  int rdstate() const { return data->state; }
  void clear(int state = 0) { data->state = state; }
  void setstate(int state) { data->state |= state; }
  bool good() const { return data->state == 0; }
  bool eof() const { return data->state & eofbit; }
  bool bad() const { return data->state & badbit; }
  bool fail() const { return data->state & (failbit | badbit); }
  bool operator!() const { return fail(); }
  explicit operator bool() const { return !fail(); }
};
typedef ios_base ios;
${writeEach(FLAG_GROUPS, ([group, flags]) => writeEach(flags, (flag) => writeManipulator(flag, `setf(ios::${flag}, ios::${group})`)))}
${writeEach(SWITCHES, (flag) => writeManipulator(flag, `setf(ios::${flag})`) + writeManipulator(`no${flag}`, `unsetf(ios::${flag})`))}
${writeManipulator('hexfloat', 'setf(ios::floatfield)')}
${writeManipulator('defaultfloat', 'unsetf(ios::floatfield)')}

struct __setting {
  enum __kind_t { __width, __precision, __fill, __set_flags, __reset_flags, __base } kind;
  int value;
  void apply(ios_base& stream) const {
    if (kind == __width) stream.width(value);
    else if (kind == __precision) stream.precision(value);
    else if (kind == __fill) stream.fill(value);
    else if (kind == __set_flags) stream.setf(value);
    else if (kind == __reset_flags) stream.unsetf(value);
    else stream.setf(value == 16 ? ios::hex : value == 8 ? ios::oct : value == 10 ? ios::dec : 0, ios::basefield);
  }
};
${writeEach(Object.entries({ setw: 'width', setprecision: 'precision', setfill: 'fill', setiosflags: 'set_flags', resetiosflags: 'reset_flags', setbase: 'base' }), ([name, kind]) => `__setting ${name}(int value) { return {__setting::__${kind}, value}; }`)}

class ostream : public virtual ios_base {
public:
  ostream() {}
  explicit ostream(int target) { device = __device_t(target); }
  ostream& flush() {
    if (device == __memory || __has_exited) return *this;
    __native text = __call<__native>(data, "takeOutput");
    if (device == __standard_output) __writeOutput(text); else __writeError(text);
    return *this;
  }
  ostream& __write(__native text) { __call(data, "write", text); return flush(); }
  ostream& __write_field(__native text) { __call(data, "writeField", text); return flush(); }
  ostream& put(char character) { return __write(__convertCharacterToText(character)); }
  ostream& write(const char* text, int count) { return __write(string(text, count).__to_text()); }
  long tellp() { return data->writePosition; }
  ostream& seekp(long offset, seekdir origin = beg) { int position = __locate(offset, origin, data->writePosition); if (position < 0 || position > __length(data->text)) setstate(failbit); else data->writePosition = position; return *this; }
  ostream& operator<<(streambuf* source) { __native rest = istream(source).__read_line(-1, INT_MAX); source->data->state = 0; if (__length(rest) == 0) setstate(failbit); return __write(rest); }
  ${writeEach(INTEGER_TYPES, (type) => `ostream& operator<<(${type} value) { __call(data, "writeInteger", value, int(sizeof(value)), __is_signed<${type}>()); return flush(); }`)}
  ${writeEach(FLOAT_TYPES, (type) => `ostream& operator<<(${type} value) { __call(data, "writeFloat", value, ${type === 'long double'}); return flush(); }`)}
  ${writeEach(CHARACTER_TYPES, (type) => `ostream& operator<<(${type} value) { return __write_field(__convertCharacterToText(value)); }`)}
  ostream& operator<<(bool value) { return flags() & boolalpha ? *this << (value ? "true" : "false") : *this << int(value); }
  ostream& operator<<(const char* text) { if (text) return __write_field(__readCString(text)); setstate(failbit); return *this; }
  ostream& operator<<(const unsigned char* text) { return *this << __as<const char*>(text); }
  ostream& operator<<(const void* pointer) { return *this << (pointer ? __format("%p", pointer).c_str() : "0"); }
  ostream& operator<<(nullptr_t) { return *this << "nullptr"; }
  ostream& operator<<(const __setting& setting) { setting.apply(*this); return *this; }
  ostream& operator<<(ostream& (*manipulate)(ostream&)) { return manipulate(*this); }
  ostream& operator<<(ios_base& (*manipulate)(ios_base&)) { manipulate(*this); return *this; }
};
ostream& operator<<(ostream& stream, const string& text) { return stream.__write_field(text.__to_text()); }
ostream& operator<<(ostream& stream, string_view text) { return stream << string(text); }
${writeEach(['unique_ptr', 'shared_ptr'], (name) => `template <class... T> ostream& operator<<(ostream& stream, const ${name}<T...>& pointer) { return stream << pointer.get(); }`)}
ostream& endl(ostream& stream) { return stream.put('\n'); }
ostream& ends(ostream& stream) { return stream.put(0); }
ostream& flush(ostream& stream) { return stream; }
template <class T> struct __quoted { T& text; char quote, escape; };
template <class T> __quoted<T> quoted(T& text, char quote = '"', char escape = '\\') { return {text, quote, escape}; }
__quoted<const string> quoted(string&& text, char quote = '"', char escape = '\\') { return {text, quote, escape}; }
template <class T> ostream& operator<<(ostream& stream, const __quoted<T>& value) {
  string result(1, value.quote);
  for (char character : string(value.text)) { if (character == value.quote || character == value.escape) result += value.escape; result += character; }
  return stream << result + value.quote;
}

class istream : public virtual ios_base {
protected:
  bool __is_read_only = false;
  template <class T> istream& __read_number(T& value) {
    if (__begin_value()) value = data->template read_number<T>(flags() & hex ? 16 : flags() & oct ? 8 : flags() & dec ? 10 : 0);
    return *this;
  }
public:
  istream() {}
  explicit istream(int source) { device = __device_t(source); }
private:
  explicit istream(streambuf* buffer) { device = buffer->device; data = buffer->data; }
public:
  __stream* __load() {
    if (device != __standard_input || __has_read_input) return data;
    __has_read_input = true;
    for (int character; (character = __readInputCharacter()) >= 0;) data->text = __joinTexts(data->text, __convertCharacterToString(character));
    data->text = __encodeByteText(data->text);
    return data;
  }
  bool __begin_value() { return __call<bool>(__load(), "beginValue"); }
  __native __read_line(int delimiter, int limit) { return __call<__native>(__load(), "readLine", delimiter, limit); }
  int peek() { return __call<int>(__load(), "peekCharacter"); }
  int get() { int code = __call<int>(__load(), "readCharacter"); data->lastCount = code >= 0; return code; }
  long gcount() const { return data->lastCount; }
  istream& read(char* text, int capacity) { int count = 0; while (count < capacity && get(text[count])) count++; data->lastCount = count; return *this; }
  istream& get(char& character) { int code = get(); if (code >= 0) character = code; return *this; }
  istream& get(char* text, int capacity, char delimiter = '\n') { int count = 0; while (count < capacity - 1 && peek() >= 0 && peek() != delimiter) text[count++] = get(); text[count] = 0; data->lastCount = count; if (count == 0) setstate(failbit); return *this; }
  istream& getline(char* text, int capacity, char delimiter = '\n') {
    int start = __load()->readPosition;
    __writeCString(text, __read_line((unsigned char)delimiter, capacity - 1));
    data->lastCount = data->readPosition - start;
    if (good() && data->lastCount == __length(__readCString(text))) setstate(failbit);
    return *this;
  }
  istream& ignore(long count = 1, int delimiter = -1) { int start = __load()->readPosition; for (; count > 0 && peek() >= 0; count--) if (get() == delimiter) break; data->lastCount = data->readPosition - start; return *this; }
  int sync() { return 0; }
  istream& unget() { data->state &= ~eofbit; if (good()) data->readPosition--; return *this; }
  istream& putback(char character) {
    if (!unget() || peek() == (unsigned char)character) return *this;
    if (__is_read_only) data->readPosition++, setstate(badbit); else __call(data, "replaceNext", character);
    return *this;
  }
  long tellg() { if (!good()) setstate(failbit); return fail() ? -1 : data->readPosition; }
  istream& seekg(long offset, seekdir origin = beg) {
    __load()->state &= ~eofbit;
    int position = __locate(offset, origin, data->readPosition);
    if (fail() || position < 0 || position > __length(data->text)) setstate(failbit); else data->readPosition = position;
    return *this;
  }
  ${writeEach([...INTEGER_TYPES, ...FLOAT_TYPES], (type) => `istream& operator>>(${type}& value) { return __read_number(value); }`)}
  ${writeEach(CHARACTER_TYPES, (type) => `istream& operator>>(${type}& value) { if (__begin_value()) value = get(); return *this; }`)}
  istream& operator>>(bool& value) {
    if (!__begin_value()) return *this;
    string word = string::__from_text(__call<__native>(data, "readWord"));
    value = word == (flags() & boolalpha ? "true" : "1");
    if (!value && word != (flags() & boolalpha ? "false" : "0")) setstate(failbit);
    return *this;
  }
  istream& operator>>(char* text) { if (__begin_value()) __writeCString(text, __call<__native>(data, "readWord", 1)); return *this; }
  istream& operator>>(string& text) { if (__begin_value()) text = string::__from_text(__call<__native>(data, "readWord")); return *this; }
  istream& operator>>(const __setting& setting) { setting.apply(*this); return *this; }
  istream& operator>>(istream& (*manipulate)(istream&)) { return manipulate(*this); }
  istream& operator>>(ios_base& (*manipulate)(ios_base&)) { manipulate(*this); return *this; }
};
istream& ws(istream& stream) { stream.__load()->skip_spaces(); return stream; }
istream& getline(istream& stream, string& line, char delimiter = '\n') {
  bool was_good = stream.good();
  __native text = stream.__read_line((unsigned char)delimiter, INT_MAX);
  if (was_good) line = string::__from_text(text);
  return stream;
}

istream& getline(istream&& stream, string& line, char delimiter = '\n') { return std::getline(stream, line, delimiter); }
istream& operator>>(istream& stream, const __quoted<string>& value) {
  char character;
  if (!(stream >> character)) return stream;
  if (character != value.quote) return stream.unget() >> value.text;
  for (value.text.clear(); stream.get(character) && character != value.quote; value.text += character) if (character == value.escape) stream.get(character);
  return stream;
}
class iostream : public istream, public ostream {};
// A temporary stream also works with the program's own operators, and keeps its type.
${writeEach(Object.entries({ istream: '>>', ostream: '<<' }), ([base, operator]) => `template <class S, class T> S&& operator${operator}(S&& stream, T&& value) requires(__is_base_of<${base}, S>() && !__is_same<${base}, S>()) { stream ${operator} std::forward<T>(value); return std::move(stream); }`)}
${writeEach(['istream', 'ostream', 'iostream'], (base) => {
  const name = `${base === 'iostream' ? '' : base[0]}stringstream`;
  return `class ${name} : public ${base} {
  int __open_mode;
public:
  explicit ${name}(int mode = 0) : __open_mode(mode) {}
  explicit ${name}(const string& text, int mode = 0) : __open_mode(mode) { str(text); ${base === 'istream' ? '__is_read_only = true;' : ''} }
  void swap(${name}& other) { __exchange(data, other.data); }
  ${name}& operator=(${name}&& other) { swap(other); return *this; }
  ${name}(${name}&& other) : __open_mode(other.__open_mode) { swap(other); }
  string str() const { return string::__from_text(data->text); }
  void str(const string& text) { data->text = text.__to_text(); data->readPosition = 0; data->writePosition = __open_mode & (app | ate) ? text.size() : 0; }
};`;
})}
ostream cout(1), cerr(2), clog(2);
istream cin(3);

template <class T, class C = char> struct ostream_iterator : __output_iterator<ostream_iterator<T, C>> {
  ostream* stream;
  const char* separator;
  ostream_iterator(ostream& target, const char* delimiter = "") : stream(&target), separator(delimiter) {}
  void operator=(const T& value) { *stream << value << separator; }
};
template <class T> struct istream_iterator {
  istream* stream = nullptr;
  T value = T();
  istream_iterator() {}
  istream_iterator(istream& source) : stream(&source) { ++*this; }
  const T& operator*() const { return value; }
  const T* operator->() const { return &value; }
  istream_iterator operator++(int) { istream_iterator previous = *this; ++*this; return previous; }
  istream_iterator& operator++() { if (!(*stream >> value)) stream = nullptr; return *this; }
  bool operator==(const istream_iterator& other) const { return stream == other.stream; }
  bool operator!=(const istream_iterator& other) const { return stream != other.stream; }
};
template <class C> struct ostreambuf_iterator : __output_iterator<ostreambuf_iterator<C>> {
  ostream* stream;
  ostreambuf_iterator(ostream& target) : stream(&target) {}
  void operator=(char value) { stream->put(value); }
};
template <class C> struct istreambuf_iterator {
  __stream* source = nullptr;
  istreambuf_iterator() {}
  istreambuf_iterator(streambuf* buffer) : source(istream(buffer).__load()) {}
  istreambuf_iterator(istream& stream) : source(stream.__load()) {}
  bool __is_at_end() const { return !source || source->readPosition >= __length(source->text); }
  char operator*() const { return __is_at_end() ? -1 : __call<int>(source->text, "charCodeAt", source->readPosition); }
  istreambuf_iterator& operator++() { source->readPosition++; return *this; }
  bool operator==(const istreambuf_iterator& other) const { return __is_at_end() == other.__is_at_end(); }
  bool operator!=(const istreambuf_iterator& other) const { return !(*this == other); }
};
${writeCharacterAliases(['ios', 'istream', 'ostream', 'iostream', 'stringstream', 'istringstream', 'ostringstream'])}
}
`;
