import { MAX_NESTING_DEPTH } from '../syntax/TokenCursor';
import { listConformancePrograms } from '../testing/conformancePrograms';
import { mutateSource } from '../testing/defineConformanceTests';
import { runSource } from '../testing/runSource';
import { csharpFrontEnd } from './csharpFrontEnd';

const path = 'scripts/Hero.cs';
const ENEMY_FILE = {
  path: 'scripts/Enemy.cs',
  source:
    'class Enemy {\n  /// <summary>Lowers the health.</summary>\n  public void Hurt(int damage) {}\n  int health;\n}',
};

/** `members` has a `|` at the cursor. */
function createRequest(members) {
  const marked = `class Hero : Script {\n${members}\n}`;
  return [
    { files: [{ path, source: marked.replace('|', '') }, ENEMY_FILE], target: 'game' },
    { path, offset: marked.indexOf('|') },
  ] as const;
}

const listItems = (members) => csharpFrontEnd.listCompletions(...createRequest(members)).items;
const listNames = (members) => listItems(members).map(({ name }) => name);

describe('completion', () => {
  test.each([
    [
      'a gameplay member after an unfinished line',
      'void Start() {\n Element.|\n Game.Log(1); }',
      'ApplyImpulse',
    ],
    ['a static member', 'void Start() { if (Input.Is|) {} }', 'IsKeyDown'],
    ['a local variable', 'void Start() { var coins = 1; Game.Log(co|); }', 'coins'],
    [
      'a member of a lambda parameter',
      'void Start() { Scene.ListByTag("a").Where(item => item.|); }',
      'Position',
    ],
    ['an extension method', 'void Start() { new List<int>().|; }', 'OrderBy'],
    ['a type of another file', 'void Start() { var enemy = new En|; }', 'Enemy'],
    ['a type at the start of a member', 'public Vec|', 'Vector3'],
    [
      'a member inside an interpolated string',
      'void Start() { Game.Log($"{Element.Na|}"); }',
      'Name',
    ],
    ['a member in a field initializer', 'Color tint = Color.|;', 'Red'],
  ])('offers %s', (_description, members, name) => {
    expect(listNames(members)).toContain(name);
  });

  test('offers only the instance members that are accessible', () => {
    expect(listNames('void Start() { new Enemy().| }')).toEqual([
      'Hurt',
      'ToString',
      'Equals',
      'GetHashCode',
      'GetType',
    ]);
  });

  test.each([
    'void Start() { // Element.|\n }',
    'void Start() { Game.Log("Ele|"); }',
    'void Start() { int co| }',
  ])('offers nothing in %j', (members) => {
    expect(listNames(members)).toEqual([]);
  });

  test('an item has its signature and its catalog key', () => {
    expect(listItems('void Start() { Element.App| }')).toContainEqual(
      expect.objectContaining({
        signature: 'void ApplyImpulse(Vector3 impulse)',
        catalogKey: 'applyImpulse',
      }),
    );
  });

  test('an item has the creator’s documentation comment', () => {
    expect(listItems('void Start() { new Enemy().| }')[0].documentation).toBe('Lowers the health.');
  });

  test('after override, an event is inserted with its parameters', () => {
    expect(listItems('public override void Up|')).toContainEqual(
      expect.objectContaining({ insertText: 'Update(float deltaTime)' }),
    );
  });
});

describe('signature help', () => {
  test('marks the argument that is about to be typed', () => {
    const help = csharpFrontEnd.getSignatureHelp(
      ...createRequest('void Start() { Audio.Play("coin", |\n }'),
    );
    expect(help.overloads[help.activeOverloadIndex].parameters[help.activeParameterIndex]).toBe(
      'double volume = 1',
    );
  });

  test('describes the innermost call', () => {
    const help = csharpFrontEnd.getSignatureHelp(
      ...createRequest('void Start() { Element.MoveBy(new Vector3(|)); }'),
    );
    expect(help.overloads[0].name).toBe('Vector3');
  });

  test('is absent after the closing parenthesis', () => {
    expect(
      csharpFrontEnd.getSignatureHelp(...createRequest('void Start() { Game.Log(1)|; }')),
    ).toBeNull();
  });
});

describe('go to definition', () => {
  test.each([
    [
      'a method of another file',
      'void Start() { new Enemy().Hu|rt(1); }',
      { path: ENEMY_FILE.path, line: 3, column: 15 },
    ],
    ['a type', 'Ene|my target;', { path: ENEMY_FILE.path, line: 1, column: 7 }],
    [
      'a local variable',
      'void Start() { int coins = 1;\n coi|ns++; }',
      { path, line: 2, column: 20 },
    ],
  ])('finds %s', (_description, members, range) => {
    expect(csharpFrontEnd.findDefinition(...createRequest(members))).toMatchObject(range);
  });

  test('finds nothing for a library member', () => {
    expect(
      csharpFrontEnd.findDefinition(...createRequest('void Start() { Game.L|og(1); }')),
    ).toBeNull();
  });
});

test('the API reference has the catalog’s members in C# spelling', () => {
  const input = csharpFrontEnd.listApiReference().find(({ typeName }) => typeName === 'Input');
  expect(input.members).toContainEqual(
    expect.objectContaining({ signature: 'bool IsKeyDown(string key)', catalogKey: 'isKeyDown' }),
  );
});

test('the service answers at any position of a mutated program', () => {
  listConformancePrograms('csharp').forEach(({ source }, index) => {
    const input = {
      files: [{ path, source: mutateSource(source, index) }],
      target: 'game',
    } as const;
    const position = { path, offset: (index * 7919) % (input.files[0].source.length + 1) };
    for (const request of ['listCompletions', 'getSignatureHelp', 'findDefinition'])
      expect(() => csharpFrontEnd[request](input, position)).not.toThrow();
  });
});

describe('diagnostics', () => {
  const check = (source) => csharpFrontEnd.check({ files: [{ path, source }], target: 'console' });
  const nest = (opening, core, closing, depth = 10 * MAX_NESTING_DEPTH) =>
    opening.repeat(depth) + core + closing.repeat(depth);

  test('a program can span files and namespaces', () => {
    const files = [
      { path: 'a.cs', source: 'using Shapes; Console.WriteLine(new Square().Area);' },
      {
        path: 'b.cs',
        source: 'namespace Shapes; partial class Square { public int Area => side * side; }',
      },
      { path: 'c.cs', source: 'namespace Shapes { partial class Square { int side = 3; } }' },
    ];
    expect(runSource(csharpFrontEnd, files).output).toBe('9\n');
  });

  test('parsing goes on after a syntax error', () => {
    expect(
      check('int a = 1\nint b = ;\nint c = 3;\nfoo(;').map(({ location }) => location.line),
    ).toEqual(expect.arrayContaining([1, 2, 4]));
  });

  test('a byte order mark and Windows line ends change nothing', () => {
    expect(
      runSource(csharpFrontEnd, [{ path, source: '\ufeff// comment\r\nConsole.Write(1);\r\n' }])
        .output,
    ).toBe('1');
  });

  test.each([
    ['await foreach', 'await foreach (var item in items) {}'],
    ['unsafe', 'unsafe { }'],
    ['ref', 'class A { int a; ref int Find() => ref a; }'],
  ])('the unsupported construct %s is named', (construct, source) => {
    expect(check(source)[0]).toMatchObject({
      code: 'unsupportedConstruct',
      parameters: { construct },
    });
  });

  test.each([
    ['parentheses', `var a = ${nest('(', '1', ')')};`],
    ['blocks', nest('{', '', '}')],
    ['an operator chain', `var a = ${nest('1 + ', '1', '')};`],
    ['a member chain', `var a = ""${nest('.Trim()', '', '')};`],
    ['type arguments', `${nest('List<', 'int', '>')} a;`],
    ['classes', nest('class A {', '', '}')],
    ['lambdas', `var a = ${nest('x => ', '1', '')};`],
    ['interpolations', `var a = ${nest('$"{', '1', '}"')};`],
  ])('nesting %s past the limit is a diagnostic', (_description, source) => {
    expect(check(source).map(({ code }) => code)).toContain('nestingTooDeep');
  });

  test.each([
    [
      'a generic method that instantiates itself for ever',
      'A.Grow(1); class A { public static void Grow<T>(T item) => Grow(new[] { item }); }',
    ],
    [
      'tuples that double',
      `var t0 = 1; ${Array.from({ length: 40 }, (_, index) => `var t${index + 1} = (t${index}, t${index});`).join('')}`,
    ],
  ])('%s is too complex', (_description, source) => {
    expect(check(source).map(({ code }) => code)).toEqual(['tooComplex']);
  });
});
