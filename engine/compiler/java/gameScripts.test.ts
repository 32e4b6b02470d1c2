import { createId } from '../../project/primitives';
import { createScriptRecord } from '../../project/records/textFiles';
import { startGame } from '../../runtime/testing/startGame';
import { TestScene } from '../../runtime/testing/TestScene';
import { compileProject } from '../compileProject';
import { instantiateProgram } from '../instantiateProgram';
import { javaFrontEnd } from './javaFrontEnd';

const BUDGET_MILLISECONDS = 200;
const HERO_PATH = 'scripts/Hero.java';

/** The members start on line 2. */
function writeScript(members, name = 'Hero') {
  return `import java.util.*; public class ${name} extends Script {\n${members}\n}`;
}

/** Plays a scene that has one element per source, named like its script. */
async function playSources(sourcesByName, params = {}, scene = new TestScene()) {
  for (const [name, source] of Object.entries(sourcesByName)) {
    const path = `scripts/${name}.java`;
    scene.put(createScriptRecord(path, source));
    scene.add(name, { scripts: [{ id: createId(), path, enabled: true, params }] });
  }
  const { code, problems } = await compileProject(scene.store);
  expect(problems).toEqual([]);
  return startGame(scene.store, {
    program: (host) => instantiateProgram(code, host, BUDGET_MILLISECONDS),
  });
}

const playMembers = (members, params?, scene?) =>
  playSources({ Hero: writeScript(members) }, params, scene);
const listMessages = ({ host }) => host.logEntries.map(({ message }) => message);

test('a script with a warning plays', async () => {
  const scene = new TestScene();
  const members =
    'public void start() { List<Integer> counts = List.of(7); List<Number> numbers = counts; Game.log(numbers.get(0)); }';
  scene.put(createScriptRecord(HERO_PATH, writeScript(members)));
  scene.add('Hero', { scripts: [{ id: createId(), path: HERO_PATH, enabled: true, params: {} }] });
  const { code } = await compileProject(scene.store);
  const game = await startGame(scene.store, {
    program: (host) => instantiateProgram(code, host, BUDGET_MILLISECONDS),
  });
  expect(listMessages(game)).toEqual(['7']);
});

describe('the gameplay API', () => {
  test('the starter script turns its element by 90 degrees a second', async () => {
    const { run, api, find } = await playSources({
      Hero: javaFrontEnd.createStarterScript('Hero'),
    });
    run(1);
    expect(api.getAngle(find('Hero'))).toBeCloseTo(90, 3);
  });

  test('a returned vector keeps its value when the element moves', async () => {
    const game = await playMembers(
      'public void start() { Vector3 before = getElement().getPosition(); getElement().moveBy(Vector3.UP.multiply(2)); Game.log(before + " " + getElement().getPosition()); }',
    );
    expect(listMessages(game)).toEqual(['(0, 0, 0) (0, 2, 0)']);
  });

  test('a list variable is a live java.util.List', async () => {
    const scene = new TestScene();
    scene.addVariable('items', ['key', 4]);
    const game = await playMembers(
      'public void start() { List<Object> items = Variables.getList("items"); items.add(0.1f); items.removeIf(item -> item instanceof String); }',
      {},
      scene,
    );
    expect(game.getVariable('items')).toEqual([4, 0.1]);
  });

  test('a number in a message arrives as a Double', async () => {
    const game = await playMembers(
      'public void start() { getElement().sendMessage("hit", 2); } public void onMessage(String message, Object value) { Game.log((Double) value * 1.25); }',
    );
    game.step();
    expect(listMessages(game)).toEqual(['2.5']);
  });

  test('an element can be a key of a map', async () => {
    const game = await playMembers(
      'public void start() { Map<Element, Integer> hits = new HashMap<>(); hits.put(getElement(), 1); hits.merge(Scene.find("Hero"), 1, Integer::sum); System.out.println(hits); }',
    );
    expect(listMessages(game)).toEqual(['{Hero=2}']);
  });

  test('a script calls the script of another element', async () => {
    const { getPosition } = await playSources({
      Door: writeScript('public void open() { getElement().setY(3); }', 'Door'),
      Hero: writeScript('public void start() { Scene.find("Door").getScript(Door.class).open(); }'),
    });
    expect(getPosition('Door').y).toBe(3);
  });

  test('a public method that waits half a second resumes after 30 frames', async () => {
    const { step, getPosition } = await playMembers(
      'public void start() { rest(); getElement().setX(1); } public void rest() { waitSeconds(0.5); }',
    );
    step(29);
    expect(getPosition('Hero').x).toBe(0);
    step();
    expect(getPosition('Hero').x).toBe(1);
  });

  test('two scripts can each have a waiting method of one name', async () => {
    const members =
      'public void start() { rest(); getElement().setX(1); } void rest() { waitFrame(); }';
    const { step, getPosition } = await playSources({
      Door: writeScript(members, 'Door'),
      Hero: writeScript(members),
    });
    step(2);
    expect(getPosition('Door').x).toBe(1);
  });
});

describe('inspector fields', () => {
  const FIELDS = `enum Mood { CALM, ANGRY } @Range(min = 0, max = 10) public double speed = 0.1; public int lives = 3;
    public Vector3 offset = new Vector3(1, -2); public Color tint = Color.RED; public Mood mood = Mood.ANGRY;
    @Prefab public String bullet; int hidden; public final int fixed = 1; public List<Integer> scores;`;

  test('public fields of the supported types are listed with their defaults', () => {
    const fields = javaFrontEnd.listScriptFields(
      { files: [{ path: HERO_PATH, source: writeScript(FIELDS) }], target: 'game' },
      HERO_PATH,
    );
    expect(fields.map(({ name, declaration }) => [name, declaration])).toEqual([
      [
        'speed',
        { type: 'number', default: 0.1, isInteger: false, min: 0, max: 10, hasSlider: true },
      ],
      ['lives', { type: 'number', default: 3, isInteger: true }],
      ['offset', { type: 'vector3', default: { x: 1, y: -2, z: 0 } }],
      ['tint', { type: 'color', default: '#FF0000' }],
      ['mood', { type: 'option', options: ['CALM', 'ANGRY'], default: 'ANGRY' }],
      ['bullet', { type: 'prefab', default: null }],
    ]);
  });

  test('stored values replace the defaults before start', async () => {
    const game = await playMembers(
      `${FIELDS} public void start() { Game.log(List.of(speed, lives, tint, mood)); }`,
      { speed: 2.5, tint: '#0000FF', mood: 'CALM' },
    );
    expect(listMessages(game)).toEqual(['[2.5, 3, (0, 0, 1, 1), CALM]']);
  });
});

test.each([
  ['a null dereference', 'String name = null; name.length();'],
  ['an infinite loop', 'try { while (true) {} } catch (Throwable error) {}'],
  ['runaway recursion', 'update(deltaTime);'],
])('%s stops one script at its line, and the others run on', async (_description, statements) => {
  const { step, getPosition, host } = await playSources({
    Hero: writeScript(`public void update(double deltaTime) { ${statements} }`),
    Door: writeScript(
      'public void update(double deltaTime) { getElement().moveBy(Vector3.RIGHT); }',
      'Door',
    ),
  });
  step(3);
  expect(getPosition('Door').x).toBe(3);
  expect(host.logEntries).toMatchObject([{ location: { path: HERO_PATH, line: 2 } }]);
});

describe('the language service', () => {
  /** `members` has a `|` at the cursor. */
  function createRequest(members) {
    const marked = writeScript(members);
    return [
      { files: [{ path: HERO_PATH, source: marked.replace('|', '') }], target: 'game' },
      { path: HERO_PATH, offset: marked.indexOf('|') },
    ] as const;
  }

  const listNames = (members) =>
    javaFrontEnd.listCompletions(...createRequest(members)).items.map(({ name }) => name);

  test.each([
    [
      'a gameplay method after an unfinished line',
      'void run() {\n getElement().|\n Game.log(1); }',
      'applyImpulse',
    ],
    ['a static method', 'void run() { if (Input.is|) {} }', 'isKeyDown'],
    ['a local variable', 'void run() { var coins = 1; Game.log(co|); }', 'coins'],
    ['a default method of an interface', 'void run() { new ArrayList<String>().|; }', 'stream'],
    [
      'a method of a lambda parameter',
      'void run() { Arrays.stream(Scene.listByTag("a")).map(item -> item.|); }',
      'getPosition',
    ],
    [
      'a field inside an anonymous class',
      'int lives; void run() { new Object() { void count() { li| } }; }',
      'lives',
    ],
    ['a method after ::', 'void run() { List.of("a").forEach(String::|); }', 'length'],
    ['a type at the start of a member', 'public Vec|', 'Vector3'],
    ['a constant in a field initializer', 'Color tint = Color.|;', 'RED'],
    ['the length of an array', 'void run(int[] values) { values.| }', 'length'],
  ])('completion offers %s', (_description, members, name) => {
    expect(listNames(members)).toContain(name);
  });

  test('completion hides the workings of the library', () => {
    expect(listNames('void run() { "a".|; }')).not.toContain('charCodeAt');
  });

  test('signature help names the parameter at the cursor', () => {
    const { overloads, activeOverloadIndex, activeParameterIndex } = javaFrontEnd.getSignatureHelp(
      ...createRequest('void run() { Scene.spawn("Coin", |); }'),
    );
    expect(overloads[activeOverloadIndex].parameters[activeParameterIndex]).toBe(
      'Vector3 position',
    );
  });

  test.each([
    ['a method', 'void run() { ju|mp(); }\nvoid jump() {}'],
    [
      'a captured variable',
      'void run() {\nint coins = 1;\nnew Object() { int count = co|ins; }; }',
    ],
  ])('the definition of %s is on its line', (_description, members) => {
    expect(javaFrontEnd.findDefinition(...createRequest(members))?.line).toBe(3);
  });
});
