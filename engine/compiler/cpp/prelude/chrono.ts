import { COMPARISONS, writeEach } from './writeRepeated';

const DURATIONS = [
  ['nanoseconds', 'nano', 'ns'],
  ['microseconds', 'micro', 'us'],
  ['milliseconds', 'milli', 'ms'],
  ['seconds', 'ratio<1>', 's'],
  ['minutes', 'ratio<60>', 'min'],
  ['hours', 'ratio<3600>', 'h'],
];

const RATIOS = Object.entries({
  nano: '1, 1000000000',
  micro: '1, 1000000',
  milli: '1, 1000',
  centi: '1, 100',
  deci: '1, 10',
  kilo: '1000',
  mega: '1000000',
});

const TWO_DURATIONS = 'template <class T, class P, class U, class Q>';
const DURATION_OPERANDS = 'const duration<T, P>& a, const duration<U, Q>& b';

export const CHRONO = String.raw`
namespace std {
constexpr long __common_divisor(long a, long b) { return b == 0 ? (a < 0 ? -a : a) : __common_divisor(b, a % b); }
template <long N, long D = 1> struct ratio { static constexpr long num = (D < 0 ? -N : N) / __common_divisor(N, D), den = (D < 0 ? -D : D) / __common_divisor(N, D); };
template <long N, long D> using __reduced = ratio<ratio<N, D>::num, ratio<N, D>::den>;
template <class A, class B> using ratio_add = __reduced<A::num * B::den + B::num * A::den, A::den * B::den>;
template <class A, class B> using ratio_subtract = __reduced<A::num * B::den - B::num * A::den, A::den * B::den>;
template <class A, class B> using ratio_multiply = __reduced<A::num * B::num, A::den * B::den>;
template <class A, class B> using ratio_divide = __reduced<A::num * B::den, A::den * B::num>;
${writeEach(RATIOS, ([name, terms]) => `typedef ratio<${terms}> ${name};`)}

namespace chrono {
template <class T, class Period = ratio<1>> class duration {
  T ticks;
public:
  typedef T rep;
  typedef Period period;
  duration() : ticks(0) {}
  template <class U> explicit duration(U count) requires(__is_arithmetic<U>()) : ticks(count) {}
  template <class U, class P> duration(const duration<U, P>& other) : ticks(common_type_t<T, U, long>(other.count()) * ratio_divide<P, Period>::num / ratio_divide<P, Period>::den) {}
  T count() const { return ticks; }
  static duration zero() { return duration(); }
  static duration max() { return duration(numeric_limits<T>::max()); }
  duration operator-() const { return duration(-ticks); }
  ${writeEach(
    [...'+-'],
    (
      operator,
    ) => `duration& operator${operator}=(const duration& other) { ticks ${operator}= other.ticks; return *this; }
  duration& operator${operator}${operator}() { ${operator}${operator}ticks; return *this; }
  duration operator${operator}${operator}(int) { return duration(ticks${operator}${operator}); }`,
  )}
  ${writeEach(
    [...'*/%'],
    (
      operator,
    ) => `duration& operator${operator}=(T factor) { ticks ${operator}= factor; return *this; }
  template <class U> auto operator${operator}(U factor) const requires(__is_arithmetic<U>()) { return duration<common_type_t<T, U>, Period>(ticks ${operator} factor); }`,
  )}
};
${TWO_DURATIONS} using __common_duration = duration<common_type_t<T, U>, ratio<__common_divisor(P::num, Q::num), P::den / __common_divisor(P::den, Q::den) * Q::den>>;
${writeEach(
  [...'+-%/', ...COMPARISONS],
  (operator) => `${TWO_DURATIONS} auto operator${operator}(${DURATION_OPERANDS}) {
  typedef __common_duration<T, P, U, Q> Common;
  return ${'+-%'.includes(operator) ? 'Common' : ''}(Common(a).count() ${operator} Common(b).count());
}`,
)}
template <class U, class T, class P> auto operator*(U factor, const duration<T, P>& value) requires(__is_arithmetic<U>()) { return value * factor; }
template <class To, class T, class P> To duration_cast(const duration<T, P>& value) { return To(value); }
${writeEach(DURATIONS, ([name, period]) => `typedef duration<long, ${period}> ${name};`)}

template <class Clock, class Duration = nanoseconds> struct time_point {
  Duration elapsed;
  time_point() {}
  explicit time_point(Duration since_epoch) : elapsed(since_epoch) {}
  template <class D> time_point(const time_point<Clock, D>& other) : elapsed(other.elapsed) {}
  Duration time_since_epoch() const { return elapsed; }
  ${writeEach(
    [...'+-'],
    (
      operator,
    ) => `template <class T, class P> auto operator${operator}(const duration<T, P>& offset) const { return time_point<Clock, decltype(elapsed + offset)>(elapsed ${operator} offset); }
  time_point& operator${operator}=(const Duration& offset) { elapsed ${operator}= offset; return *this; }`,
  )}
  ${writeEach(['-', ...COMPARISONS], (operator) => `template <class D> auto operator${operator}(const time_point<Clock, D>& other) const { return elapsed ${operator} other.elapsed; }`)}
};
template <class To, class Clock, class D> time_point<Clock, To> time_point_cast(const time_point<Clock, D>& value) { return value; }
struct system_clock {
  typedef chrono::time_point<system_clock> time_point;
  typedef nanoseconds duration;
  typedef long rep;
  typedef nano period;
  static time_point now() { return time_point(microseconds(long(__read_clock() * 1000))); }
  static time_t to_time_t(const time_point& instant) { return seconds(instant.elapsed).count(); }
  static time_point from_time_t(time_t count) { return time_point(seconds(count)); }
};
typedef system_clock steady_clock, high_resolution_clock;
}

${TWO_DURATIONS} struct common_type<chrono::duration<T, P>, chrono::duration<U, Q>> { typedef chrono::__common_duration<T, P, U, Q> type; };
inline namespace literals { inline namespace chrono_literals {
${writeEach(
  DURATIONS,
  ([
    name,
    period,
    suffix,
  ]) => `chrono::${name} operator""${suffix}(unsigned long long count) { return chrono::${name}(count); }
chrono::duration<long double, ${period}> operator""${suffix}(long double count) { return chrono::duration<long double, ${period}>(count); }`,
)}
} }
namespace chrono { using namespace chrono_literals; }
namespace this_thread { void sleep_for(chrono::duration<double, micro> span) requires(!__is_game()) { usleep(span.count()); } }
}
`;

export const CALENDAR = String.raw`
extern struct tm { int tm_sec, tm_min, tm_hour, tm_mday, tm_mon, tm_year, tm_wday, tm_yday, tm_isdst; };
void __splitCalendarTime(tm* target, double seconds, bool is_local);
double __joinCalendarTime(tm* fields);
__native __formatCalendarTime(__native format, const tm* fields);
tm __shared_calendar_time;
tm* gmtime(const time_t* seconds) { __splitCalendarTime(&__shared_calendar_time, *seconds, false); return &__shared_calendar_time; }
tm* localtime(const time_t* seconds) { __splitCalendarTime(&__shared_calendar_time, *seconds, true); return &__shared_calendar_time; }
time_t mktime(tm* fields) { time_t seconds = __joinCalendarTime(fields); __splitCalendarTime(fields, seconds, true); return seconds; }
namespace std { string put_time(const tm* fields, const char* format) { return string::__from_text(__formatCalendarTime(__readCString(format), fields)); } }
size_t strftime(char* target, size_t capacity, const char* format, const tm* fields) { std::string text = std::put_time(fields, format); return text.size() < capacity ? strlen(strcpy(target, text.c_str())) : 0; }
char* asctime(const tm* fields) { return strdup(std::put_time(fields, "%c\n").c_str()); }
char* ctime(const time_t* seconds) { return asctime(localtime(seconds)); }
`;
