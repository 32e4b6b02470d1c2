import { createBlock } from '../../blocks/blockBuilder';
import { createId } from '../../project/primitives';
import { createScriptRecord } from '../../project/records/textFiles';
import { startGame } from '../../runtime/testing/startGame';
import { TestScene } from '../../runtime/testing/TestScene';
import { compileProject } from '../compileProject';
import { instantiateProgram } from '../instantiateProgram';
import { csharpFrontEnd } from './csharpFrontEnd';

const BUDGET_MILLISECONDS = 200;

function addFile(scene, name, source) {
  scene.put(createScriptRecord(`scripts/${name}.cs`, source));
}

/** Adds an element with a script of the same name, whose members start on line 2. */
function addScripted(scene, name, members, params = {}, fields = {}) {
  addFile(scene, name, `public class ${name} : Script {\n${members}\n}`);
  return scene.add(name, {
    scripts: [{ id: createId(), path: `scripts/${name}.cs`, enabled: true, params }],
    ...fields,
  });
}

async function play(scene) {
  const { code, problems } = await compileProject(scene.store);
  expect(problems).toEqual([]);
  const run = await startGame(scene.store, {
    program: (host) => instantiateProgram(code, host, BUDGET_MILLISECONDS),
  });
  return { ...run, listMessages: () => run.host.logEntries.map(({ message }) => message) };
}

async function playScript(members, params = {}) {
  const scene = new TestScene();
  addScripted(scene, 'Hero', members, params);
  return play(scene);
}

function listErrors(source) {
  const diagnostics = csharpFrontEnd.check({
    files: [{ path: 'scripts/Hero.cs', source }],
    target: 'game',
  });
  return diagnostics.map(({ code, location }) => [code, location.line]);
}

describe('the gameplay API', () => {
  test('the starter script turns its element by 90 degrees a second', async () => {
    const scene = new TestScene();
    addScripted(scene, 'Hero', '');
    addFile(scene, 'Hero', csharpFrontEnd.createStarterScript('Hero'));
    const { run, api, find } = await play(scene);
    run(1);
    expect(api.getAngle(find('Hero'))).toBeCloseTo(90, 3);
  });

  test('a vector property can be read and assigned', async () => {
    const { step, getPosition } = await playScript(
      'void Update() => Element.Position += new Vector3(1, 2) * 0.5f;',
    );
    step(4);
    expect(getPosition('Hero')).toEqual({ x: 2, y: 4, z: 0 });
  });

  test('a vector that the runtime returned keeps its value when the element moves', async () => {
    const { listMessages } = await playScript(
      'void Start() { var before = Element.Position; Element.X = 5; Game.Log(before + " " + Element.Position); }',
    );
    expect(listMessages()).toEqual(['(0, 0, 0) (5, 0, 0)']);
  });

  test('an overlap handler gets the other element', async () => {
    const scene = new TestScene();
    scene.addSolid('Coin', { body: { sensor: true } });
    addScripted(
      scene,
      'Hero',
      'public override void OnOverlapBegin(Element other) => Console.WriteLine(other.Name);',
      {},
      { body: { type: 'dynamic' } },
    );
    const { step, listMessages } = await play(scene);
    step(3);
    expect(listMessages()).toEqual(['Coin']);
  });

  test('a float is stored in a variable as the number that it prints as', async () => {
    const scene = new TestScene();
    scene.addVariable('speed', 0);
    addScripted(scene, 'Hero', 'void Start() => Variables.Set("speed", 0.1f);');
    expect((await play(scene)).getVariable('speed')).toBe(0.1);
  });

  test('a list variable is changed in place', async () => {
    const scene = new TestScene();
    scene.addVariable('items', ['key']);
    addScripted(
      scene,
      'Hero',
      'void Start() { var items = Variables.GetList("items"); items.Add(2.5); items.Add(items[0] == "key"); }',
    );
    expect((await play(scene)).getVariable('items')).toEqual(['key', 2.5, true]);
  });

  test('a message carries its value to the handler', async () => {
    const { step, listMessages } =
      await playScript(`void Start() => Element.SendMessage("hit", 1.5);
      void OnMessage(string message, GameValue value) => Game.Log($"{message} {value.Number * 2}");`);
    step();
    expect(listMessages()).toEqual(['hit 3']);
  });

  test('an element stays an element in a collection of objects', async () => {
    const { listMessages } = await playScript(
      'void Start() { object boxed = Element; Game.Log($"{boxed is Element} {boxed} {new HashSet<Element> { Element, Element }.Count}"); }',
    );
    expect(listMessages()).toEqual(['True Hero 1']);
  });

  test('a Random without a seed follows the seed of the simulation', async () => {
    const draw = async () =>
      (await playScript('void Start() => Game.Log(new Random().Next());')).listMessages();
    expect(await draw()).toEqual(await draw());
  });

  test('a script calls the script of another element', async () => {
    const scene = new TestScene();
    addScripted(scene, 'Door', 'public void Open() => Element.Y = 3;');
    addScripted(scene, 'Hero', 'void Start() => Scene.Find("Door").GetScript<Door>().Open();');
    expect((await play(scene)).getPosition('Door').y).toBe(3);
  });

  test('a method with the name of an event and other parameters is an error', () => {
    expect(listErrors('class Hero : Script {\n void Update(string text) {} }')).toEqual([
      ['invalidEventHandler', 2],
    ]);
  });

  test('a statement outside a class is an error', () => {
    expect(listErrors('\nConsole.WriteLine(1);')).toEqual([['statementOutsideClass', 2]]);
  });
});

describe('waiting', () => {
  test.each([
    [
      'Wait in a method that the handler calls',
      'void Start() { Pause(); Element.X = 1; } void Pause() => Wait(0.5);',
    ],
    [
      'a coroutine',
      'void Start() => StartCoroutine(Move()); IEnumerator Move() { yield return new WaitForSeconds(0.5); Element.X = 1; }',
    ],
    [
      'a handler that is a coroutine',
      'IEnumerator Start() { yield return Pause(); Element.X = 1; } IEnumerator Pause() { yield return new WaitForSeconds(0.5); }',
    ],
  ])('%s resumes after 30 frames', async (_description, members) => {
    const { step, getPosition } = await playScript(members);
    step(29);
    expect(getPosition('Hero').x).toBe(0);
    step();
    expect(getPosition('Hero').x).toBe(1);
  });

  test('a stopped coroutine does not resume', async () => {
    const { step, getPosition } = await playScript(
      'void Start() => StopCoroutine(StartCoroutine(Move())); IEnumerator Move() { while (true) { Element.X++; yield return null; } }',
    );
    step(5);
    expect(getPosition('Hero').x).toBe(1);
  });

  test('waiting inside a lambda is an error', () => {
    expect(
      listErrors(
        'class Hero : Script { void Start() {\n Action pause = () => Wait(1); pause(); } }',
      ),
    ).toEqual([['cannotWaitHere', 2]]);
  });
});

describe('inspector fields', () => {
  const FIELDS = `public enum Mood { Calm, Angry = 5 }
    [Range(0, 10)] public float speed = 0.1f; public int lives = 3; public bool canFly; public string title = "Sir";
    public Vector3 offset = new Vector3(1, -2); public Color tint = Color.Red; public Mood mood = Mood.Angry;
    public Element target; [Prefab] public string bullet; int hidden; public static int shared; public List<int> scores;`;

  test('public fields of the supported types are listed with their defaults', () => {
    const files = [{ path: 'scripts/Hero.cs', source: `class Hero : Script { ${FIELDS} }` }];
    const fields = csharpFrontEnd.listScriptFields({ files, target: 'game' }, 'scripts/Hero.cs');
    expect(Object.fromEntries(fields.map(({ name, declaration }) => [name, declaration]))).toEqual({
      speed: { type: 'number', default: 0.1, isInteger: false, min: 0, max: 10, hasSlider: true },
      lives: { type: 'number', default: 3, isInteger: true },
      canFly: { type: 'boolean', default: false },
      title: { type: 'text', default: 'Sir' },
      offset: { type: 'vector3', default: { x: 1, y: -2, z: 0 } },
      tint: { type: 'color', default: '#FF0000' },
      mood: { type: 'option', options: ['Calm', 'Angry'], default: 'Angry' },
      target: { type: 'element', default: null },
      bullet: { type: 'prefab', default: null },
    });
  });

  test('stored values replace the defaults before Start', async () => {
    const scene = new TestScene();
    const target = scene.add('Gate');
    const params = {
      speed: 2.5,
      canFly: true,
      offset: { x: 4, y: 5, z: 6 },
      tint: '#0000FF',
      mood: 'Calm',
      target: target.id,
    };
    addScripted(
      scene,
      'Hero',
      `${FIELDS} void Start() => Game.Log($"{speed} {lives} {canFly} {offset} {tint} {mood} {target.Name}");`,
      params,
    );
    expect((await play(scene)).listMessages()).toEqual([
      '2.5 3 True (4, 5, 6) (0, 0, 1, 1) Calm Gate',
    ]);
  });

  test('a value that was stored for another type is ignored', async () => {
    const { listMessages } = await playScript(
      `${FIELDS} void Start() => Game.Log($"{lives} {title} {mood}");`,
      { lives: 'many', title: 4, mood: 'Sad' },
    );
    expect(listMessages()).toEqual(['3 Sir Angry']);
  });
});

describe('calls between code and blocks', () => {
  test('code calls a custom block by its name in PascalCase', async () => {
    const scene = new TestScene();
    scene.put({
      recordType: 'customBlock',
      name: 'say "hello"!',
      params: [],
      returnType: null,
      body: [createBlock('log', { value: 'hello' })],
    });
    addScripted(scene, 'Hero', 'void Start() => Blocks.SayHello();');
    expect((await play(scene)).listMessages()).toEqual(['hello']);
  });

  test('blocks can call the public static methods whose types they know', () => {
    const source =
      'static class Rules { public static int Score(float time, string rank) => 1; public static void Hidden(long id) {} static void Private() {} }';
    expect(
      csharpFrontEnd.listExportedFunctions({
        files: [{ path: 'scripts/Rules.cs', source }],
        target: 'game',
      }),
    ).toEqual([
      {
        name: 'Rules.Score',
        parameters: [
          { name: 'time', type: 'number' },
          { name: 'rank', type: 'text' },
        ],
        returns: 'integer',
      },
    ]);
  });
});

describe('isolation', () => {
  test.each([
    ['an exception', 'void Update() {\n throw new Exception("boom"); }'],
    ['a null dereference', 'string name; void Update() {\n Game.Log(name.Length); }'],
    ['an exception inside the library', 'void Update() {\n new List<int>().First(); }'],
    [
      'an infinite loop that catches everything',
      'void Update() {\n while (true) { try { while (true) {} } catch {} } }',
    ],
    [
      'an infinite sequence',
      'void Update() {\n Enumerable.Range(0, int.MaxValue).Count(_ => true); }',
    ],
    [
      'a loop of slow library calls',
      'int[] items = new int[3000000]; void Update() {\n while (true) Array.Copy(items, new int[items.Length], items.Length); }',
    ],
    [
      'a pattern that backtracks exponentially',
      'void Update() {\n System.Text.RegularExpressions.Regex.IsMatch(new string(\'a\', 60), "(a+)+b"); }',
    ],
    ['runaway recursion', 'void Update() => Descend(); void Descend() {\n Descend(); }'],
    [
      'exponential recursion',
      'void Update() => Branch(99); int Branch(int depth) {\n return depth == 0 ? 1 : Branch(depth - 1) + Branch(depth - 1); }',
    ],
    [
      'a string that doubles for ever',
      'void Update() { string text = "x";\n while (true) text += text; }',
    ],
    ['a failing field initializer', '\n int size = int.Parse("many");'],
  ])('%s stops only its own script, and logs the line', async (_description, members) => {
    const scene = new TestScene();
    addScripted(scene, 'Broken', members);
    addScripted(scene, 'Hero', 'void Update() => Element.X++;');
    const { step, host, getPosition } = await play(scene);
    step(3);
    expect(host.logEntries).toEqual([
      expect.objectContaining({ level: 'error', location: { path: 'scripts/Broken.cs', line: 3 } }),
    ]);
    expect(getPosition('Hero').x).toBe(3);
  });

  test('names and strings of JavaScript stay the script’s own', async () => {
    const { listMessages } =
      await playScript(`public string __proto__ = "a", constructor = "b"; int globalThis, linker, prototype;
      void Start() { var window = new Dictionary<string, string> { ["__proto__"] = "\\");throw 1;//</script>\${x}" }; Game.Log(__proto__ + constructor + globalThis + window["__proto__"]); }`);
    expect(listMessages()).toEqual(['ab0");throw 1;//</script>${x}']);
  });

  test.each([
    [
      'an extern method',
      'class Hero { [Library("throwValue")] static extern void Escape(); }',
      'unsupportedConstruct',
    ],
    ['an async method', 'class Hero { async void Run() {} }', 'unsupportedConstruct'],
    [
      'the prelude’s native class',
      'class Hero { object Escape() => System.Native.CloneObject(this); }',
      'unknownType',
    ],
    [
      'a part added to a prelude class',
      'namespace System { static partial class Helpers {} }',
      'duplicateName',
    ],
    [
      'an internal member of the prelude',
      'class Hero { object Escape(GameValue value) => value.Raw; }',
      'unknownMember',
    ],
  ])('%s is refused', (_description, source, code) => {
    expect(listErrors(source)).toEqual([[code, 1]]);
  });
});
