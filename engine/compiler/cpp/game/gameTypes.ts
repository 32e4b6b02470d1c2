import { writeEach } from '../prelude/writeRepeated';

const DIRECTIONS = Object.entries({
  zero: '0, 0, 0',
  one: '1, 1, 1',
  right: '1, 0, 0',
  left: '-1, 0, 0',
  up: '0, 1, 0',
  down: '0, -1, 0',
  forward: '0, 0, -1',
  back: '0, 0, 1',
});
const COLORS = Object.entries({
  white: '1, 1, 1',
  black: '0, 0, 0',
  gray: '0.5, 0.5, 0.5',
  red: '1, 0, 0',
  green: '0, 1, 0',
  blue: '0, 0, 1',
  yellow: '1, 1, 0',
  cyan: '0, 1, 1',
  magenta: '1, 0, 1',
  clear: '0, 0, 0, 0',
});

/** The value types of the gameplay API. `Vector3` and `Color` have the fields that the runtime reads. */
export const GAME_TYPES = String.raw`
__native __getConstructingElement();
__native __listScriptStates(__native element);

namespace glowsmith {
typedef std::string PrefabName, SceneName, SoundName, ImageName, TagName;

extern struct Vector3 {
  double x, y, z;
  Vector3() {}
  Vector3(double x, double y, double z = 0) : x(x), y(y), z(z) {}
  ${writeEach(DIRECTIONS, ([name, components]) => `static Vector3 ${name}() { return Vector3(${components}); }`)}
  double length_squared() const { return dot(*this, *this); }
  double length() const { return std::sqrt(length_squared()); }
  Vector3 normalized() const { return length() > 0 ? *this / length() : zero(); }
  ${writeEach(
    ['+', '-'],
    (
      operator,
    ) => `Vector3 operator${operator}(const Vector3& other) const { return Vector3(x ${operator} other.x, y ${operator} other.y, z ${operator} other.z); }
  Vector3& operator${operator}=(const Vector3& other) { return *this = *this ${operator} other; }`,
  )}
  ${writeEach(
    ['*', '/'],
    (
      operator,
    ) => `Vector3 operator${operator}(double factor) const { return Vector3(x ${operator} factor, y ${operator} factor, z ${operator} factor); }
  Vector3& operator${operator}=(double factor) { return *this = *this ${operator} factor; }`,
  )}
  Vector3 operator-() const { return zero() - *this; }
  bool operator==(const Vector3& other) const { return x == other.x && y == other.y && z == other.z; }
  bool operator!=(const Vector3& other) const { return !(*this == other); }
  static double dot(const Vector3& a, const Vector3& b) { return a.x * b.x + a.y * b.y + a.z * b.z; }
  static Vector3 cross(const Vector3& a, const Vector3& b) { return Vector3(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x); }
  static double distance(const Vector3& a, const Vector3& b) { return (a - b).length(); }
  static Vector3 lerp(const Vector3& from, const Vector3& to, double amount) { return from + (to - from) * std::clamp(amount, 0.0, 1.0); }
  static Vector3 move_towards(const Vector3& from, const Vector3& to, double max_distance) { return distance(from, to) <= max_distance ? to : from + (to - from).normalized() * max_distance; }
  static Vector3 reflect(const Vector3& direction, const Vector3& normal) { return direction - normal * (2 * dot(direction, normal)); }
};
Vector3 operator*(double factor, const Vector3& vector) { return vector * factor; }
std::ostream& operator<<(std::ostream& stream, const Vector3& vector) { return stream << '(' << vector.x << ", " << vector.y << ", " << vector.z << ')'; }

extern struct Color {
  double r, g, b, a;
  Color() {}
  Color(double r, double g, double b, double a = 1) : r(r), g(g), b(b), a(a) {}
  ${writeEach(COLORS, ([name, components]) => `static Color ${name}() { return Color(${components}); }`)}
  static Color from_hex(const std::string& hex) {
    std::string digits = hex.substr(hex[0] == '#') + "FF";
    auto read_channel = [&](int index) { return std::stoi(digits.substr(2 * index, 2), nullptr, 16) / 255.0; };
    return Color(read_channel(0), read_channel(1), read_channel(2), read_channel(3));
  }
  static Color lerp(const Color& from, const Color& to, double amount) {
    double t = std::clamp(amount, 0.0, 1.0);
    return Color(${writeEach([...'rgba'], (name) => `from.${name} + (to.${name} - from.${name}) * t`, ', ')});
  }
  bool operator==(const Color& other) const { return r == other.r && g == other.g && b == other.b && a == other.a; }
  bool operator!=(const Color& other) const { return !(*this == other); }
};

struct Values;
class GameValue {
  __native raw;
public:
  GameValue() : raw(0) {}
  GameValue(std::__adopted, __native value) : raw(value) {}
  template <class T> GameValue(T number) requires(__is_arithmetic<T>()) : raw(double(number)) {}
  GameValue(bool flag) : raw(flag) {}
  GameValue(const char* text) : raw(__decodeByteText(__readCString(text))) {}
  GameValue(const std::string& text) : raw(__export(text)) {}
  double number() const { return Values::to_number(*this); }
  std::string text() const { return Values::to_text(*this); }
  bool boolean() const { return Values::to_boolean(*this); }
  operator double() const { return number(); }
  operator std::string() const { return text(); }
  explicit operator bool() const { return boolean(); }
  bool operator==(const GameValue& other) const { return __as<int>(raw) == __as<int>(other.raw); }
  bool operator!=(const GameValue& other) const { return !(*this == other); }
};
template <class T> std::ostream& operator<<(std::ostream& stream, const T& value) requires(__is_same<T, GameValue>()) { return stream << value.text(); }

struct __list_iterator {
  __native items;
  int index;
  GameValue operator*() const { return GameValue(std::__adopted(), __at<__native>(items, index)); }
  void operator++() { index++; }
  bool operator!=(const __list_iterator& other) const { return index < __length(items); }
};

// A copy refers to the same list, which blocks and variables share.
class GameList {
  __native items;
public:
  GameList() : items(__array()) {}
  GameList(std::__adopted, __native list) : items(list) {}
  GameList(const GameList& other) : items(other.items) {}
  int size() const { return __length(items); }
  bool empty() const { return size() == 0; }
  GameValue at(int index) const { return *__list_iterator{items, index}; }
  const GameValue operator[](int index) const { return at(index); }
  void set(int index, const GameValue& item) { __at<__native>(items, index) = item.raw; }
  void push_back(const GameValue& item) { insert(size(), item); }
  void insert(int index, const GameValue& item) { if (index != __checkArrayLength(size())) at(index); __call(items, "splice", index, 0, item.raw); }
  void erase(int index) { at(index); __call(items, "splice", index, 1); }
  void clear() { __length(items) = 0; }
  int index_of(const GameValue& item) const { return __call<int>(items, "indexOf", item.raw); }
  bool contains(const GameValue& item) const { return index_of(item) >= 0; }
  __list_iterator begin() const { return {items, 0}; }
  __list_iterator end() const { return {items, size()}; }
};
class Element;
}

// These convert from and to the representation that the runtime and blocks use.
template <class T> inline __native __export(const T& value) {
  if constexpr (__is_same<T, bool>() || __is_same<T, glowsmith::Vector3>() || __is_same<T, glowsmith::Color>()) return value;
  else if constexpr (__is_scalar<T>()) return double(value);
  else if constexpr (__is_same<T, std::string>()) return __decodeByteText(value.__to_text());
  else if constexpr (__is_same<T, glowsmith::Element>()) return value.handle;
  else if constexpr (__is_same<T, glowsmith::GameList>()) return value.items;
  else return value.raw;
}
template <class T> T __import(__native value) {
  if constexpr (__is_same<T, bool>()) return __as<bool>(value);
  else if constexpr (__is_scalar<T>()) return T(__as<double>(value));
  else if constexpr (__is_same<T, std::string>()) return T::__from_text(__encodeByteText(value));
  else if constexpr (__is_same<T, glowsmith::Vector3>() || __is_same<T, glowsmith::Color>()) return __as<T>(value);
  else if constexpr (__is_same<T, std::vector<glowsmith::Element>>()) {
    T elements;
    for (int i = 0; i < __length(value); i++) elements.emplace_back(std::__adopted(), __at<__native>(value, i));
    return elements;
  } else return T(std::__adopted(), value);
}
`;

export const ELEMENT_MEMBERS = `
  __native handle;
public:
  Element(std::nullptr_t = nullptr) : handle(nullptr) {}
  Element(std::__adopted, __native element) : handle(element) {}
  explicit operator bool() const { return *this != nullptr; }
  bool operator==(const Element& other) const { return __as<int>(handle) == __as<int>(other.handle); }
  bool operator!=(const Element& other) const { return !(*this == other); }
  template <class T> T* get_script() const {
    __native states = __listScriptStates(handle);
    for (int i = 0; i < __length(states); i++) if (T* script = dynamic_cast<T*>(__at<Script*>(states, i))) return script;
    return nullptr;
  }`;

/** The compiler expects the element in the first field. */
export const SCRIPT_MEMBERS = `
  Element __element = Element(std::__adopted(), __getConstructingElement());
public:
  virtual ~Script() = default;
  inline const Element& element() const { return __element; }
  template <class T> T* get_script() const { return __element.get_script<T>(); }
  static void wait(double seconds) { __suspend(seconds); }
  static void wait_frame() { __suspend(0); }`;
