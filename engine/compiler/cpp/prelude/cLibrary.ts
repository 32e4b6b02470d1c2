import { writeEach } from './writeRepeated';

export const C_LIBRARY = String.raw`
void* __allocateMemory(double byte_count, void* contents);
void __exitProgram(int code);
double __getCurrentTime();

size_t strlen(const char* text) { return __length(__readCString(text)); }
char* strcpy(char* target, const char* source) { __writeCString(target, __readCString(source)); return target; }
char* strncpy(char* target, const char* source, int count) { for (int i = 0, j = 0; i < count; i++) if ((target[i] = source[j])) j++; return target; }
char* strcat(char* target, const char* source) { strcpy(target + strlen(target), source); return target; }
char* strncat(char* target, const char* source, int count) { return strcat(target, std::string(source).substr(0, count).c_str()); }
char* strdup(const char* text) { return strcpy(new char[strlen(text) + 1], text); }
int strncmp(const char* a, const char* b, int count) { for (int i = 0; i < count; i++) if (a[i] != b[i] || !a[i]) return (unsigned char)a[i] - (unsigned char)b[i]; return 0; }
int strcmp(const char* a, const char* b) { return strncmp(a, b, INT_MAX); }
int strcasecmp(const char* a, const char* b) { for (int i = 0;; i++) if (tolower(a[i]) != tolower(b[i]) || !a[i]) return tolower(a[i]) - tolower(b[i]); }
char* __point_at(const char* text, size_t index) { return index == std::string::npos ? nullptr : const_cast<char*>(text) + index; }
char* strchr(const char* text, int character) { return __point_at(text, character ? std::string(text).find(char(character)) : strlen(text)); }
char* strrchr(const char* text, int character) { return __point_at(text, std::string(text).rfind(char(character))); }
char* strstr(const char* text, const char* part) { return __point_at(text, std::string(text).find(part)); }
char* strpbrk(const char* text, const char* choices) { return __point_at(text, std::string(text).find_first_of(choices)); }
size_t strspn(const char* text, const char* choices) { int count = 0; while (text[count] && strchr(choices, text[count])) count++; return count; }
size_t strcspn(const char* text, const char* choices) { int count = 0; while (!strchr(choices, text[count])) count++; return count; }
char* strtok(char* text, const char* delimiters) {
  static char* rest = nullptr;
  char* token = text ? text : rest;
  token += strspn(token, delimiters);
  rest = token + strcspn(token, delimiters);
  if (rest == token) return nullptr;
  if (*rest) *rest++ = 0;
  return token;
}

double __createFloat64FromBits(long bits);
double __createFloat32FromBits(int bits);
template <class T> T __repeat_byte(unsigned char byte) {
  if constexpr (__is_pointer<T>()) return nullptr;
  else if constexpr (__is_same<T, float>()) return __createFloat32FromBits(0x01010101U * byte);
  else if constexpr (__is_floating<T>()) return __createFloat64FromBits(0x0101010101010101UL * byte);
  else if constexpr (sizeof(T) <= 4) return T(0x01010101U * byte);
  else return T(0x0101010101010101UL * byte);
}
template <class T> void __require_whole(size_t byte_count) { if (byte_count % sizeof(T)) __throwFault(__text("unsupported"), __text("A byte count covers a part of an element")); }
template <class T> T* memset(T* target, int byte, size_t byte_count) {
  if constexpr (__is_array<T>()) {
    for (int row = 0; byte_count > 0; row++) { size_t count = std::min(byte_count, __length(target[row]) * __measure(target[row][0])); memset(target[row], byte, count); byte_count -= count; }
  } else {
    __require_whole<T>(byte_count);
    if constexpr (__is_scalar<T>()) std::fill_n(target, byte_count / sizeof(T), __repeat_byte<T>(byte));
    else if (byte == 0) std::fill_n(target, byte_count / sizeof(T), T());
    else __throwFault(__text("unsupported"), __text("memset of an object supports only 0"));
  }
  return target;
}
template <class T> size_t __measure(const T& value) { if constexpr (__is_array<T>()) return __length(value) * __measure(value[0]); else return sizeof(T); }
template <class T> void __copy_bytes(T& target, const T& source) { if constexpr (__is_array<T>()) for (int i = 0; i < __length(target); i++) __copy_bytes(target[i], source[i]); else target = source; }
template <class T> T* memmove(T* target, const T* source, size_t byte_count) requires(!std::is_void_v<T>) {
  __require_whole<T>(byte_count);
  int count = byte_count / sizeof(T);
  if (target < source) for (int i = 0; i < count; i++) __copy_bytes(target[i], source[i]); else while (count--) __copy_bytes(target[count], source[count]);
  return target;
}
template <class T, class U> T* memcpy(T* target, const U* source, size_t byte_count) { memmove(target, source, byte_count); return target; }
template <class T, class U> void* memmove(T* target, const U* source, size_t byte_count) requires(!__is_same<T, U>() || std::is_void_v<T>) { return memmove((unsigned char*)target, (const unsigned char*)source, byte_count), target; }

void* memset(void* target, int byte, size_t byte_count) { return memset((unsigned char*)target, byte, byte_count), target; }
int memcmp(const void* a, const void* b, int count) { for (int i = 0; i < count; i++) if (int difference = ((const unsigned char*)a)[i] - ((const unsigned char*)b)[i]) return difference; return 0; }
void* memchr(const char* text, int character, int count) { return __point_at(text, std::string(text, count).find(char(character))); }
void* malloc(size_t byte_count) { return __allocateMemory(byte_count, nullptr); }
void* calloc(size_t count, size_t size) { return malloc(count * size); }
void* realloc(void* contents, size_t byte_count) { return __allocateMemory(byte_count, contents); }
void free(const void* pointer) {}
template <class T, class C> void qsort(T* items, int count, size_t size, C compare) { std::stable_sort(items, items + count, [&](T& a, T& b) { return compare(&a, &b) < 0; }); }

template <class K, class T, class C> void* bsearch(K* key, T* items, int count, size_t size, C compare) {
  for (int low = 0; low < count;) {
    int middle = (low + count) / 2, order = compare(key, items + middle);
    if (order == 0) return const_cast<std::remove_const_t<T>*>(items + middle);
    if (order < 0) count = middle; else low = middle + 1;
  }
  return nullptr;
}
template <class T> T __parse_c_number(const char* text, char** end, int radix) {
  __stream& input = *__createStream(__readCString(text));
  input.skip_spaces();
  T value = input.template read_number<T>(radix);
  if (end) *end = const_cast<char*>(text) + (value == 0 && input.state & 4 ? 0 : input.readPosition);
  return value;
}
${writeEach(Object.entries({ l: 'long', ll: 'long long', ul: 'unsigned long', ull: 'unsigned long long' }), ([suffix, type]) => `${type} strto${suffix}(const char* text, char** end, int radix) { return __parse_c_number<${type}>(text, end, radix); }`)}
${writeEach(Object.entries({ atoi: 'int', atol: 'long', atoll: 'long long' }), ([name, type]) => `${type} ${name}(const char* text) { return strtol(text, nullptr, 10); }`)}
${writeEach(Object.entries({ f: 'float', d: 'double', ld: 'long double' }), ([suffix, type]) => `${type} strto${suffix}(const char* text, char** end) { return __parse_c_number<${type}>(text, end, -1); }`)}
double atof(const char* text) { return strtod(text, nullptr); }

struct FILE { std::ostream* output; };
FILE *stdin = new FILE{nullptr}, *stdout = new FILE{&std::cout}, *stderr = new FILE{&std::cerr};
int __print(std::ostream& stream, const char* format, __native values) { __native text = __formatPrintf(__readCString(format), values); stream.__write(text); return __length(text); }
template <class... A> inline int printf(const char* format, A... values) { return __print(std::cout, format, __array(values...)); }
template <class... A> inline int fprintf(FILE* file, const char* format, A... values) { return __print(*file->output, format, __array(values...)); }
template <class... A> int sprintf(char* target, const char* format, A... values) { return strlen(strcpy(target, std::__format(format, values...).c_str())); }
template <class... A> int snprintf(char* target, int capacity, const char* format, A... values) {
  std::string text = std::__format(format, values...);
  if (capacity > 0) strcpy(target, text.substr(0, capacity - 1).c_str());
  return text.size();
}
template <class... A> int scanf(const char* format, A*... targets) { return __call<int>(std::cin.__load(), "scan", __readCString(format), __array(targets...)); }
template <class... A> int sscanf(const char* text, const char* format, A*... targets) { return __call<int>(__createStream(__readCString(text)), "scan", __readCString(format), __array(targets...)); }
int puts(const char* text) { return printf("%s\n", text); }
int fputs(const char* text, FILE* file) { return fprintf(file, "%s", text); }
int vfprintf(FILE* file, const char* format, va_list list) { return __print(*file->output, format, __call<__native>(list.values, "slice", list.index)); }
int vprintf(const char* format, va_list list) { return vfprintf(stdout, format, list); }
int vsnprintf(char* target, int capacity, const char* format, va_list list) { std::ostringstream text; __print(text, format, __call<__native>(list.values, "slice", list.index)); return snprintf(target, capacity, "%s", text.str().c_str()); }
${writeEach(['putc', 'fputc'], (name) => `int ${name}(int character, FILE* file) { file->output->put(character); return character & 255; }`)}
int putchar(int character) { return putc(character, stdout); }
int getchar() { return std::cin.get(); }
${writeEach(['getc', 'fgetc'], (name) => `int ${name}(FILE* file) { return getchar(); }`)}
int ungetc(int character, FILE* file) { std::cin.putback(character); return character; }
void setbuf(FILE* file, char* buffer) {}
int fflush(FILE* file) { return 0; }
char* fgets(char* text, int capacity, FILE* file) {
  int count = 0;
  while (count < capacity - 1 && std::cin.peek() >= 0 && (text[count++] = getchar()) != '\n') {}
  if (count > 0) text[count] = 0;
  return count > 0 ? text : nullptr;
}

// Local variables are not destroyed on exit, but their destructors run as the stack unwinds, so output is muted.
void exit(int code) { static int first_code = code; __destroy_static_objects(); __has_exited = true; __exitProgram(first_code); }
int atexit(void (*callback)()) { __call_at_exit(callback); return 0; }
// A Linux shell lacks these commands of Windows, with which many console programs start or end.
int system(const char* command) {
  for (const char* name : {"pause", "cls", "color ", "title "}) if (strcasecmp(std::string(command).substr(0, strlen(name)).c_str(), name) == 0) return 127 << 8;
  __throwFault(__text("unsupported"), __readCString(("system(\"" + std::string(command) + "\")").c_str()));
  return -1;
}
const char* setlocale(int category, const char* name) { return "C"; }
char** __list_arguments() { return new char*[2]{strdup("program"), nullptr}; }
void abort() { __throwFault(__text("invalidArgument"), __text("The script called abort()")); }
namespace std { void terminate() { __throwFault(__text("invalidArgument"), __text("The script called std::terminate()")); } }

// A console program does not sleep. Its clocks advance instead.
double __slept_milliseconds = 0;
double __read_clock() { return __getCurrentTime() + __slept_milliseconds; }
int usleep(double microseconds) requires(!__is_game()) { __slept_milliseconds += microseconds / 1000; return 0; }
unsigned sleep(unsigned seconds) requires(!__is_game()) { return usleep(seconds * 1e6); }
time_t time(time_t* target) { time_t seconds = __read_clock() / 1000; if (target) *target = seconds; return seconds; }
double difftime(time_t end, time_t start) { return end - start; }
clock_t clock() { static double start = __getCurrentTime(); return (__getCurrentTime() - start) * 1000; }
`;
