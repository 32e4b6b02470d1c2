import { FORMAT_FLAGS } from '../library/Stream';
import { writeEach } from './writeRepeated';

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
  __native text;
  int flags, width, precision, state, readPosition, writePosition;
  char fill;
  inline void skip_spaces() { __call(this, "skipSpaces"); }
  template <class T> inline T read_number(int radix) {
    if constexpr (__is_floating<T>()) return __call<double>(this, "readFloat"); else return __call<long>(this, "readInteger", int(sizeof(T)), __is_signed<T>(), radix);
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
bool __has_exited = false;

namespace std {
class ostream;
class ios_base {
protected:
  enum __device_t { __memory, __standard_output, __standard_error, __standard_input };
  __device_t device = __memory;
  __stream* data = __createStream(__text(""));
public:
  typedef int fmtflags, iostate, openmode;
  static constexpr int ${writeEach(Object.entries(FORMAT_FLAGS), ([name, value]) => `${name} = ${value}`, ', ')};
  static constexpr int ${writeEach(FLAG_GROUPS, ([name, flags]) => `${name} = ${flags.join(' | ')}`, ', ')};
  static constexpr int goodbit = 0, badbit = 1, eofbit = 2, failbit = 4;
  ios_base() {}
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
    else stream.setf(value == 16 ? ios::hex : value == 8 ? ios::oct : ios::dec, ios::basefield);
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
string quoted(const string& text) { string result = "\""; for (char character : text) { if (character == '"' || character == '\\') result += '\\'; result += character; } return result + '"'; }

class istream : public virtual ios_base {
  template <class T> istream& __read_number(T& value) {
    if (__begin_value()) value = data->template read_number<T>(flags() & hex ? 16 : flags() & oct ? 8 : 10);
    return *this;
  }
public:
  istream() {}
  explicit istream(int source) { device = __device_t(source); }
  __stream* __load() {
    if (device != __standard_input) return data;
    device = __memory;
    for (int character; (character = __readInputCharacter()) >= 0;) data->text = __joinTexts(data->text, __convertCharacterToString(character));
    data->text = __encodeByteText(data->text);
    return data;
  }
  bool __begin_value() { return __call<bool>(__load(), "beginValue"); }
  __native __read_line(int delimiter, int limit) { return __call<__native>(__load(), "readLine", delimiter, limit); }
  int peek() { return __call<int>(__load(), "peekCharacter"); }
  int get() { return __call<int>(__load(), "readCharacter"); }
  istream& get(char& character) { int code = get(); if (code >= 0) character = code; return *this; }
  istream& get(char* text, int capacity, char delimiter = '\n') { int count = 0; while (count < capacity - 1 && peek() >= 0 && peek() != delimiter) text[count++] = get(); text[count] = 0; if (count == 0) setstate(failbit); return *this; }
  istream& getline(char* text, int capacity, char delimiter = '\n') {
    int start = __load()->readPosition;
    __writeCString(text, __read_line((unsigned char)delimiter, capacity - 1));
    if (good() && data->readPosition - start == __length(__readCString(text))) setstate(failbit);
    return *this;
  }
  istream& ignore(long count = 1, int delimiter = -1) { for (; count > 0 && peek() >= 0; count--) if (get() == delimiter) break; return *this; }
  istream& unget() { data->state &= ~eofbit; if (good()) data->readPosition--; return *this; }
  istream& putback(char character) { return unget(); }
  long tellg() { return fail() ? -1 : data->readPosition; }
  istream& seekg(int position) { data->state &= ~eofbit; data->readPosition = position; return *this; }
  ${writeEach([...INTEGER_TYPES, ...FLOAT_TYPES], (type) => `istream& operator>>(${type}& value) { return __read_number(value); }`)}
  ${writeEach(CHARACTER_TYPES, (type) => `istream& operator>>(${type}& value) { if (__begin_value()) value = get(); return *this; }`)}
  istream& operator>>(bool& value) {
    if (!__begin_value()) return *this;
    string word = string::__from_text(__call<__native>(data, "readWord"));
    value = word == (flags() & boolalpha ? "true" : "1");
    if (!value && word != (flags() & boolalpha ? "false" : "0")) setstate(failbit);
    return *this;
  }
  istream& operator>>(char* text) { if (__begin_value()) __writeCString(text, __call<__native>(data, "readWord")); return *this; }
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

class iostream : public istream, public ostream {};
${writeEach(['istream', 'ostream', 'iostream'], (base) => {
  const name = `${base === 'iostream' ? '' : base[0]}stringstream`;
  return `class ${name} : public ${base} {
public:
  ${name}() {}
  explicit ${name}(const string& text) { str(text); }
  string str() const { return string::__from_text(data->text); }
  void str(const string& text) { data->text = text.__to_text(); data->readPosition = data->writePosition = 0; }
};`;
})}
ostream cout(1), cerr(2), clog(2);
istream cin(3);

template <class T> struct ostream_iterator : __output_iterator<ostream_iterator<T>> {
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
  istream_iterator& operator++() { if (!(*stream >> value)) stream = nullptr; return *this; }
  bool operator==(const istream_iterator& other) const { return stream == other.stream; }
  bool operator!=(const istream_iterator& other) const { return stream != other.stream; }
};
}
`;
