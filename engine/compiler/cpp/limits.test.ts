import { describe, expect, test } from '@jest/globals';

import { standardLibrary } from '../library/standardLibrary';
import { runSource } from '../testing/runSource';
import { cppFrontEnd } from './cppFrontEnd';
import { cppLibrary } from './library/cppLibrary';

function findFirstError(source) {
  return cppFrontEnd.check({ files: [{ path: 'main.cpp', source }], target: 'console' })[0];
}

function runMain(statements) {
  return runSource(cppFrontEnd, [
    { path: 'main.cpp', source: `struct Point { int x; };\nint main() {\n${statements}\n}` },
  ]);
}

describe('an unsupported construct is an error that names it', () => {
  test.each([
    ['union Value { int whole; bool flag; };', 'union { bool flag; }'],
    ['volatile int* address;', 'volatile T*'],
    [
      'struct Lock { ~Lock() {} }; int main() { Lock&& lock = static_cast<Lock&&>(Lock()); }',
      'A reference to a part or a cast of a temporary with a destructor',
    ],
    [
      'struct Row { int cells[2]; ~Row() {} }; int main() { const int& cell = Row().cells[0]; }',
      'A reference to a part or a cast of a temporary with a destructor',
    ],
    [
      'struct Lock { ~Lock() {} }; struct View { const Lock& lock; }; View view{Lock()};',
      'A reference member bound to a temporary with a destructor',
    ],
    [
      'struct Lock { ~Lock() {} }; struct View { const Lock& lock; View() : lock(Lock()) {} };',
      'A reference member bound to a temporary with a destructor',
    ],
    ['int main() { volatile int count = 0; std::cout << &count; }', 'volatile T*'],
    ['struct Port { volatile int state; } port; auto address = &port.state;', 'volatile T*'],
    ['struct Port { volatile int state; }; auto member = &Port::state;', 'volatile T*'],
    ['volatile int count; auto address = &(count = 1);', 'volatile T*'],
    ['volatile int count; auto address = &(count ? count : count);', 'volatile T*'],
    ['int main() { volatile int count = 0; [&] { std::cout << &count; }(); }', 'volatile T*'],
    ['volatile int count; auto& reference = count;', 'volatile T&'],
    [
      'template <class T> void use(T&) {} volatile int count; int main() { use(count); }',
      'volatile T&',
    ],
    ['void use(volatile int& count);', 'volatile T&'],
    ['void use(volatile int count) {}', 'f(volatile T)'],
    ['int* volatile address;', 'T* volatile'],
    ['volatile int count; decltype(count) copy;', 'decltype(volatile T)'],
    ['volatile char text[2]; int main() { std::cout << text; }', 'A volatile array or object'],
    ['using Count = volatile int;', 'using U = volatile T'],
    ['typedef volatile int Count;', 'using U = volatile T'],
    ['using Callback = void (*)() noexcept;', 'using U = T() noexcept'],
    ['bool isSame = std::is_same<int, volatile int>::value;', '<volatile T>'],
    ['bool isSame = std::is_same_v<void(), void() noexcept>;', '<T() noexcept>'],
    ['int main() { try {} catch (void (*)() noexcept) {} }', 'catch (T (*)() noexcept)'],
    [
      'struct Any { operator int(); template <class T> operator T(); }; long value = Any().operator long();',
      'object.operator T()',
    ],
    [
      'struct A { void run() {} }; struct B : A {}; struct C : A {}; struct D : B, C {}; void (B::*b)() = &A::run; void (D::*d)() = b;',
      'A pointer to a member of a class that inherits a base twice',
    ],
    ['auto text = L"wide";', 'L"…"'],
    ['int main() { std::ifstream file("a"); }', 'std::ifstream'],
    ['int main() { std::thread worker; }', 'std::thread'],
    ['int main() { bool flag; int bits = *(int*)&flag; }', 'reinterpret_cast<int*>(bool*)'],
    ['struct Guarded { Guarded() try {} catch (...) {} };', 'Guarded() try'],
    ['struct Pool { void* operator new(size_t size); };', 'operator new'],
  ])('%s', (source, construct) => {
    expect(findFirstError(source)).toMatchObject({
      code: 'unsupportedConstruct',
      parameters: { construct },
    });
  });
});

describe('undefined behaviour is a runtime error on its line', () => {
  test.each([
    ['int items[3]; items[3] = 1;', 'Index 3 out of bounds'],
    ['int items[3], *end = items + 3; return *end;', 'Index 3 out of bounds'],
    ['Point points[2]; return (points + 2)->x;', 'Index 2 out of bounds'],
    ['std::stack<int> empty; return empty.top();', 'out of bounds'],
    ['std::map<int, int> empty; return empty.begin()->first;', 'end of a container'],
    ['char name[2]; strcpy(name, "long");', 'out of bounds'],
    ['int* missing = nullptr; try { *missing = 1; } catch (...) {}', 'Null pointer dereference'],
    ['int zero = 0; return 1 / zero;', 'division by zero'],
    ['int value; void* raw = &value; return *(bool*)raw;', "cast to a pointer to 'bool'"],
    ['int value; return *(double*)&value;', 'Index 0 out of bounds for length 0'],
    ['std::vector<int> items(3); items.pop_back(); return items[2];', 'Index 2 out of bounds'],
    ['system("ls");', 'system("ls")'],
    ['assert(1 > 2);', 'Assertion failed: 1 > 2'],
    ['throw std::out_of_range("too far");', 'Uncaught out_of_range: too far'],
  ])('%s', (statements, message) => {
    expect(runMain(statements).failure).toMatchObject({
      message: expect.stringContaining(message),
      location: { line: 3 },
    });
  });
});

describe('no handler catches an exception that leaves a non-throwing function', () => {
  test.each([
    [
      'struct File { ~File() { throw 1; } }; try { File file; } catch (...) {}',
      "An exception left the destructor '~File'",
    ],
    [
      'struct File { ~File() noexcept(false) { throw 1; } }; try { File file; } catch (...) {}',
      "An exception left the destructor '~File'",
    ],
    [
      'struct File { void close() noexcept { throw 1; } }; try { File().close(); } catch (...) {}',
      "An exception left the noexcept function 'close'",
    ],
  ])('%s', (statements, message) => {
    expect(runMain(statements).failure).toMatchObject({ message, location: { line: 3 } });
  });
});

test('an exception can leave a function that is noexcept(false)', () => {
  const { exitCode } = runMain(
    'struct File { void close() noexcept(false) { throw 7; } }; try { File().close(); } catch (int code) { return code; }',
  );
  expect(exitCode).toBe(7);
});

describe('noexcept function types', () => {
  const declarations = `void safe() noexcept {} void plain() {}
    struct Door { void open() noexcept {} void close() {} };`;

  test.each([
    ['is_same', 'bool isSame = std::is_same_v<decltype(safe), void()>;'],
    [
      'is_same of a declared pointer',
      'void (*pointer)() noexcept; bool isSame = std::is_same<decltype(pointer), void (*)()>::value;',
    ],
    [
      'is_same of methods',
      'bool isSame = std::is_same_v<decltype(&Door::open), decltype(&Door::close)>;',
    ],
    [
      'is_same in a shared instance',
      'template <class T> bool isPlain(T) { return std::is_same_v<T, void (*)()>; } bool first = isPlain(plain), second = isPlain(safe);',
    ],
    ['typeid', 'bool isSame = typeid(safe) == typeid(plain);'],
    ['any', 'std::any value = &safe; auto pointer = std::any_cast<void (*)()>(&value);'],
    [
      'a specialization',
      'template <class T> struct Tag { enum { id = 0 }; }; template <> struct Tag<void()> { enum { id = 1 }; }; int id = Tag<decltype(safe)>::id;',
    ],
    [
      'an overload',
      'int pick(void (*)()) { return 1; } template <class T> int pick(T) { return 2; } int id = pick(&safe);',
    ],
    [
      'a specialization for the noexcept type',
      'template <class T> struct Tag { enum { id = 0 }; }; template <> struct Tag<decltype(safe)> { enum { id = 1 }; }; int id = Tag<void()>::id;',
    ],
    [
      'a function specialization',
      'template <class T> int getId() { return 0; } template <> int getId<void()>() { return 1; } int id = getId<decltype(safe)>();',
    ],
    ['a handler', 'void run() { try { throw &plain; } catch (decltype(&safe)) {} }'],
    [
      'a static local variable',
      'template <class T> int count(T) { static int total; return ++total; } int sum = count(plain) + count(safe);',
    ],
    [
      'a static member',
      'template <class T> struct Count { static inline int total; }; int sum = ++Count<decltype(safe)>::total + Count<void()>::total;',
    ],
    [
      'a variable template',
      'template <class T> int total = 0; int sum = ++total<decltype(safe)> + total<void()>;',
    ],
    [
      'a variable template of pointers',
      'template <class T> int total = 0; int first = ++total<decltype(&safe)>; int second = total<decltype(&plain)>;',
    ],
    [
      'a member specialization',
      'template <class T> struct Tag { static int getId() { return 0; } }; template <> int Tag<void()>::getId() { return 1; } int id = Tag<decltype(safe)>::getId();',
    ],
  ])('a comparison through %s is an error', (_title, source) => {
    expect(findFirstError(`${declarations} ${source} int main() {}`)?.parameters).toEqual({
      construct: 'A comparison of types that can differ by noexcept',
    });
  });

  test('a pointer to a noexcept function can be stored and called', () => {
    const source = `int twice(int value) noexcept { return 2 * value; }
      template <class F> int apply(F function) { return function(4); }
      int main() {
        auto deduced = &twice;
        std::vector<int (*)(int)> pointers{twice};
        std::function<int(int)> wrapped = twice;
        return deduced(1) + pointers[0](2) + wrapped(3) + apply(twice);
      }`;
    expect(runSource(cppFrontEnd, [{ path: 'main.cpp', source }]).exitCode).toBe(20);
  });

  test.each([
    [
      'a specialization for a written signature',
      'template <class T> struct Slot; template <class R> struct Slot<R()> { R (*target)(); }; Slot<void()> slot{safe};',
    ],
    [
      'overloads that differ by the kind of reference',
      'template <class T> struct Stack { int push(const T&) { return 1; } int push(T&&) { return 2; } }; int id = Stack<void (*)()>().push(&safe);',
    ],
    [
      'a template with a static variable',
      'template <class T> int count(T) { static int total; return ++total; } int sum = count(safe);',
    ],
  ])('%s accepts a noexcept function', (_title, source) => {
    expect(findFirstError(`${declarations} ${source} int main() {}`)).toBeUndefined();
  });

  test('function types with another signature can be compared', () => {
    const source = `${declarations} auto pointer = safe; int get(); static_assert(std::is_same_v<decltype(get), int()>); int main() {}`;
    expect(findFirstError(source)).toBeUndefined();
  });
});

describe('a program past a limit gets a diagnostic', () => {
  test.each([
    ['parentheses', `int a = ${'('.repeat(2000)}1${')'.repeat(2000)};`, 'nestingTooDeep'],
    ['blocks', `int main() ${'{'.repeat(2000)}${'}'.repeat(2000)}`, 'nestingTooDeep'],
    [
      'template recursion',
      'template <int N> struct A { enum { value = A<N + 1>::value }; }; int a = A<0>::value;',
      'tooComplex',
    ],
    [
      'function template recursion',
      'template <class T> void f(T value) { f(&value); } int main() { f(1); }',
      'tooComplex',
    ],
    [
      'macro expansion',
      `#define D(x) x x x x\nint a = ${'D('.repeat(30)}+1${')'.repeat(30)};`,
      'tooComplex',
    ],
  ])('%s', (_title, source, code) => {
    expect(findFirstError(source)?.code).toBe(code);
  });
});

test('no other language replaces a function of the C++ runtime library', () => {
  expect(standardLibrary).toMatchObject(cppLibrary);
});
