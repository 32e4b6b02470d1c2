import { listPreludeProblems } from '../classModel/testing/listPreludeProblems';
import { MAX_NESTING_DEPTH } from '../syntax/TokenCursor';
import { defineConformanceTests } from '../testing/defineConformanceTests';
import { runSource } from '../testing/runSource';
import { javaDialect } from './javaDialect';
import { javaFrontEnd } from './javaFrontEnd';

defineConformanceTests('java', javaFrontEnd);

function createFiles(statements) {
  return [
    {
      path: 'Main.java',
      source: `import java.util.*; class Main { public static void main(String[] args) { ${statements} } }`,
    },
  ];
}

function findFirstProblem(statements) {
  return javaFrontEnd.check({ files: createFiles(statements), target: 'console' })[0];
}

test.each(['game', 'console'])(
  'the prelude of a %s passes the parser and the type checker',
  (target) => {
    expect(listPreludeProblems(javaDialect, target)).toEqual([]);
  },
);

test('a class of another package is used through its import', () => {
  const files = [
    {
      path: 'app/Main.java',
      source:
        'package app; import shapes.Square; class Main { public static void main(String[] args) { System.out.print(new Square(3)); } }',
    },
    { path: 'shapes/Square.java', source: 'package shapes; public record Square(int side) {}' },
  ];
  expect(runSource(javaFrontEnd, files).output).toBe('Square[side=3]');
});

test('a member without an access modifier is hidden from another package', () => {
  const files = [
    {
      path: 'app/Main.java',
      source: 'package app; class Main { int side = new shapes.Square().side; }',
    },
    { path: 'shapes/Square.java', source: 'package shapes; public class Square { int side; }' },
  ];
  expect(javaFrontEnd.check({ files, target: 'console' })[0].code).toBe('inaccessibleMember');
});

describe('what would differ from the JVM', () => {
  test.each([
    ['a missing class', 'WeakHashMap map = null;', 'unknownType', { name: 'WeakHashMap' }],
    ['a missing method', 'Thread.currentThread().join();', 'unknownMember', { name: 'join' }],
    [
      'mapMulti',
      'List.of(1).stream().mapMulti((item, consumer) -> consumer.accept(item));',
      'unknownMember',
      { name: 'mapMulti' },
    ],
    [
      'a finalizer',
      'new Object() { protected void finalize() {} };',
      'unsupportedConstruct',
      { construct: 'finalize' },
    ],
    [
      'a lambda of an intersection type',
      'Object task = (Runnable & Cloneable) () -> {};',
      'unsupportedConstruct',
      { construct: '(Runnable & Cloneable) () -> …' },
    ],
    [
      'an Object array that a generic method returns as an array of a class',
      'class Factory { <T> T[] create(T item) { return (T[]) new Object[1]; } } String[] names = new Factory().create("");',
      'unsupportedConstruct',
      { construct: '(String[]) new Object[]' },
    ],
    [
      'an overload that conflicts only through inferred type arguments',
      'class Lists { <T> void copy(List<T> from, List<T> to) {} void copy(Object from, Object to) {} } var numbers = List.of(1); var names = List.of("a"); new Lists().copy(numbers, names);',
      'unsupportedConstruct',
      { construct: 'An overload of copy chosen by inferred type arguments' },
    ],
  ])('%s is a compile error', (_description, statements, code, parameters) => {
    expect(findFirstProblem(statements)).toMatchObject({ code, parameters });
  });

  test('== between strings of unknown origin is a compile error in a game', () => {
    const files = createFiles('boolean matches = args[0] == "a";');
    expect(javaFrontEnd.check({ files, target: 'game' })[0].code).toBe('stringIdentity');
  });

  test.each([
    [
      '== between equal large boxes',
      'List<Integer> list = List.of(500, 500); boolean matches = list.get(0) == list.get(1);',
    ],
    [
      'the message of a null dereference',
      'try { args = null; args[0] = ""; } catch (NullPointerException error) { error.getMessage(); }',
    ],
    [
      '== between equal strings of unknown origin',
      'Object text = "A".toLowerCase(); boolean matches = text == "a";',
    ],
    [
      'a cast of an array whose class is unknown',
      'Object names = (String[]) List.of("a").toArray();',
    ],
    [
      'the text of a MatchResult',
      'java.util.regex.Pattern.compile("a").matcher("a").toMatchResult().toString();',
    ],
    [
      'an Object array that a generic field exposes as an array of a class',
      'class Box<T> { T[] items = (T[]) new Object[1]; } String[] names = new Box<String>().items;',
    ],
    [
      'an Object array that a second method exposes as an array of a class',
      'class Box<T> { T[] items = (T[]) new Object[1]; T[] copyItems() { return Arrays.copyOf(items, 1); } } String[] names = new Box<String>().copyItems();',
    ],
    [
      'an Object array field that is cast to a generic array later',
      'class Box<T> { Object[] items = {"a"}; T[] getItems() { return (T[]) items; } } String[] names = new Box<String>().getItems();',
    ],
    [
      'the result of toArray that is cast to a generic array',
      'class Box<T> { T[] toArray(List<T> items) { return (T[]) items.toArray(); } } String[] names = new Box<String>().toArray(List.of("a"));',
    ],
    [
      'a Comparable array that is exposed as an array of a class',
      'class Box<T extends Comparable<T>> { T[] items = (T[]) new Comparable[1]; } String[] names = new Box<String>().items;',
    ],
    ['a Unicode block in a pattern', '"a".matches("\\\\p{InGreek}");'],
    [
      '== with a string that may have been interned',
      'String text = "a" + args.length; boolean matches = text.intern() == text;',
    ],
  ])('%s stops the program', (_description, statements) => {
    expect(runSource(javaFrontEnd, createFiles(statements)).failure?.message).toMatch(
      /^Not supported/,
    );
  });
});

test('an assert that fails during the static initializer of a superclass stops the program', () => {
  const source = `class Base { static { Main.check(); } }
    class Main extends Base { static void check() { assert false; } public static void main(String[] args) {} }`;
  expect(runSource(javaFrontEnd, [{ path: 'Main.java', source }]).failure?.message).toMatch(
    /^Not supported.*assert/,
  );
});

test('a pattern that backtracks without end exceeds the time budget', () => {
  const files = createFiles('"a".repeat(60).matches("(a*)*(a|aa)+b");');
  expect(runSource(javaFrontEnd, files, '', 20).failure.kind).toBe('budgetExceeded');
});

test('a real stack overflow stops the program despite a catch clause', () => {
  const files = createFiles('try { main(args); } catch (StackOverflowError error) {}');
  expect(runSource(javaFrontEnd, files).failure.kind).toBe('stackOverflow');
});

test.each([
  ['parentheses', (count) => `int a = ${'('.repeat(count)}1${')'.repeat(count)};`],
  ['blocks', (count) => '{'.repeat(count) + '}'.repeat(count)],
  ['array initializers', (count) => `int[] a = ${'{'.repeat(count)}${'}'.repeat(count)};`],
  ['anonymous classes', (count) => `${'new Object() {{ '.repeat(count)}${'}};'.repeat(count)}`],
  ['calls', (count) => `""${'.trim()'.repeat(count)};`],
])('nesting %s past the limit is a diagnostic', (_description, write) => {
  expect(findFirstProblem(write(20 * MAX_NESTING_DEPTH)).code).toBe('nestingTooDeep');
});
