import { javaFrontEnd } from './javaFrontEnd';

const SQUARE_FILE = {
  path: 'shapes/Square.java',
  source: 'package shapes; public class Square { static final int SIDE = 3; }',
};

function createInput(members, target = 'game') {
  const source = `import java.util.*; public class Hero ${target === 'game' ? 'extends Script' : ''} { ${members} }`;
  return { files: [{ path: 'Hero.java', source }, SQUARE_FILE], target };
}

function listSeverities(members, target?) {
  return javaFrontEnd.check(createInput(members, target)).map(({ severity }) => severity);
}

describe.each([
  ['an unreachable statement', 'void run() { return; int unused; }'],
  ['a covariant type argument', 'List<Number> widen(List<Integer> items) { return items; }'],
  ['an addition to a ? extends list', 'void add(List<? extends Number> items) { items.add(1); }'],
  [
    'a read of a ? super list',
    'int read(List<? super String> list) { return list.get(0).length(); }',
  ],
  [
    'a subclass that is not permitted',
    'sealed interface Shape permits Dot {} record Dot() implements Shape {} record Line() implements Shape {}',
  ],
  ['package access from another package', 'int side = shapes.Square.SIDE;'],
  ['a finalizer', 'protected void finalize() {}'],
])('%s', (_description, members) => {
  test('is a warning in a game, which still compiles', () => {
    expect(javaFrontEnd.compile(createInput(members))).toMatchObject({
      program: expect.anything(),
      diagnostics: [{ severity: 'warning' }],
    });
  });

  test('is an error in a console program', () => {
    expect(
      listSeverities(`${members} public static void main(String[] args) {}`, 'console'),
    ).toEqual(['error']);
  });
});

test('a type error stays an error beside a warning', () => {
  expect(listSeverities('void run() { return; int unused; } int count = "";')).toEqual([
    'error',
    'warning',
  ]);
});

test('an inspector field takes its default from a constant that package access hides', () => {
  const input = createInput('public int side = shapes.Square.SIDE;');
  expect(javaFrontEnd.listScriptFields(input, 'Hero.java')[0].declaration.default).toBe(3);
});

test('StrictMath.pow compiles in a game', () => {
  expect(listSeverities('double area = StrictMath.pow(3, 2);')).toEqual([]);
});
