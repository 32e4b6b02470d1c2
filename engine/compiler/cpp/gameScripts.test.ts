import { describe, expect, test } from '@jest/globals';

import { createBlock, readLocal } from '../../blocks/blockBuilder';
import { createId } from '../../project/primitives';
import { createScriptRecord } from '../../project/records/textFiles';
import { startGame } from '../../runtime/testing/startGame';
import { TestScene } from '../../runtime/testing/TestScene';
import { BlockScene } from '../blocks/testing/BlockScene';
import { compileProject } from '../compileProject';
import { instantiateProgram } from '../instantiateProgram';
import { cppFrontEnd } from './cppFrontEnd';

const BUDGET_MILLISECONDS = 200;

/** The members start on line 2. */
function writeScript(name, members) {
  return `using namespace glowsmith; class ${name} : public Script { public:\n${members}\n};`;
}

function addScripted(scene, name, source, params = {}) {
  scene.put(createScriptRecord(`scripts/${name}.cpp`, source));
  return scene.add(name, {
    scripts: [{ id: createId(), path: `scripts/${name}.cpp`, enabled: true, params }],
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

function playScript(members, params = {}) {
  const scene = new TestScene();
  addScripted(scene, 'Hero', writeScript('Hero', members), params);
  return play(scene);
}

function createInput(members) {
  return {
    files: [{ path: 'scripts/Hero.cpp', source: writeScript('Hero', members) }],
    target: 'game',
  };
}

function listErrors(members) {
  return cppFrontEnd.check(createInput(members)).map(({ code, location }) => [code, location.line]);
}

describe('the gameplay API', () => {
  test('the starter script turns its element by 90 degrees a second', async () => {
    const scene = new TestScene();
    addScripted(scene, 'Hero', cppFrontEnd.createStarterScript('Hero'));
    const { run, api, find } = await play(scene);
    run(1);
    expect(api.getAngle(find('Hero'))).toBeCloseTo(90, 3);
  });

  test('text keeps its letters on the way to the log', async () => {
    const { step, listMessages } = await playScript(
      'void start() override { Game::log("ليلى " + element().get_name()); std::cout << "é" << 1.5 << std::endl; }',
    );
    step(1);
    expect(listMessages()).toEqual(['ليلى Hero', 'é1.5']);
  });

  test('a handler waits through the methods that it calls, and destroys its locals afterwards', async () => {
    const { run, listMessages } =
      await playScript(`struct Guard { ~Guard() { Game::log("destroyed"); } };
      void start() override { Guard guard; pause(); Game::log("resumed"); }
      void pause() { wait(1); }`);
    run(0.5);
    expect(listMessages()).toEqual([]);
    run(0.6);
    expect(listMessages()).toEqual(['resumed', 'destroyed']);
  });

  test('a script’s destructor runs after on_destroy and after the method that destroyed its element', async () => {
    const { step, listMessages } = await playScript(`~Hero() { Game::log("destructor"); }
      void start() override { element().destroy(); Game::log("method"); }
      void on_destroy() override { Game::log("event"); }`);
    step(2);
    expect(listMessages()).toEqual(['event', 'method', 'destructor']);
  });

  test('abs of a double keeps its fraction', async () => {
    const { step, listMessages } = await playScript(
      'void start() override { std::cout << abs(-2.5) << std::endl; }',
    );
    step(1);
    expect(listMessages()).toEqual(['2.5']);
  });

  test('a script reaches another one that a header declares', async () => {
    const scene = new TestScene();
    scene.put(
      createScriptRecord(
        'scripts/Door.h',
        `#pragma once\n${writeScript('Door', 'void open(int key);')}`,
      ),
    );
    const door = addScripted(
      scene,
      'Door',
      '#include "Door.h"\nvoid Door::open(int key) { Game::log(element().get_name() + std::to_string(key)); }',
    );
    addScripted(
      scene,
      'Hero',
      `#include "Door.h"\n${writeScript('Hero', 'Element door; void start() override { door.get_script<Door>()->open(7); }')}`,
      { door: door.id },
    );
    const { step, listMessages } = await play(scene);
    step(1);
    expect(listMessages()).toEqual(['Door7']);
  });

  test('a custom block runs as the element of the calling script', async () => {
    const scene = new BlockScene();
    scene.addCustomBlock(
      { name: 'move right', params: [{ name: 'distance', type: 'number' }] },
      () => [createBlock('setX', { value: readLocal('distance') })],
    );
    addScripted(
      scene,
      'Mover',
      writeScript('Mover', 'void start() override { Blocks::move_right(3); }'),
    );
    const { step, getPosition } = await play(scene);
    step(1);
    expect(getPosition('Mover').x).toBe(3);
  });

  test('blocks can call public static methods whose types they know', () => {
    const functions = cppFrontEnd.listExportedFunctions(
      createInput(
        'static std::string repeat(const std::string& text, int count) { return text; }\nstatic void reset(int* target) {}',
      ),
    );
    expect(functions).toEqual([
      {
        name: 'Hero.repeat',
        parameters: [
          { name: 'text', type: 'text' },
          { name: 'count', type: 'integer' },
        ],
        returns: 'text',
      },
    ]);
  });

  test('a handler with the wrong parameters is an error', () => {
    expect(listErrors('void update(std::string name) {}')).toEqual([['invalidEventHandler', 2]]);
  });

  test('a constructor cannot wait', () => {
    expect(listErrors('Hero() { wait(1); }')).toEqual([['cannotWaitHere', 2]]);
  });
});

describe('inspector fields', () => {
  const FIELDS = `enum class Mood { calm, angry };
    float speed = -0.1f; int lives{3}; bool is_shown = true; std::string title = "é"; Mood mood = Mood::angry;
    Vector3 offset = Vector3(1, 2); Color tint = Color::red(); PrefabName coin; const int limit = 1;`;

  test('public fields are listed with their initializers as defaults', () => {
    const fields = cppFrontEnd.listScriptFields(
      createInput(`${FIELDS} private: int secret;`),
      'scripts/Hero.cpp',
    );
    expect(
      fields.map(({ name, declaration }) => [name, declaration.type, declaration.default]),
    ).toEqual([
      ['speed', 'number', -0.1],
      ['lives', 'number', 3],
      ['is_shown', 'boolean', true],
      ['title', 'text', 'é'],
      ['mood', 'option', 'angry'],
      ['offset', 'vector3', { x: 1, y: 2, z: 0 }],
      ['tint', 'color', '#FF0000'],
      ['coin', 'prefab', null],
    ]);
  });

  test('stored values replace the initializers', async () => {
    const { step, listMessages } = await playScript(
      `${FIELDS} void start() override { std::cout << speed << lives << title << int(mood) << offset << tint.b << std::endl; }`,
      { lives: 9, title: 'ñ', mood: 'calm', offset: { x: 4, y: 5, z: 6 }, tint: '#0000FF' },
    );
    step(1);
    expect(listMessages()).toEqual(['-0.19ñ0(4, 5, 6)1']);
  });
});

describe('isolation', () => {
  test.each([
    ['a null dereference', 'Vector3* missing = nullptr; missing->x = 1;'],
    ['an index out of range', 'std::vector<int> items(2); items[2] = 1;'],
    ['an uncaught exception', 'throw std::runtime_error("broken");'],
    ['an infinite loop', 'while (true) {}'],
    ['runaway recursion', 'update(delta_time);'],
  ])('%s stops that script alone and logs its line', async (_title, statements) => {
    const scene = new TestScene();
    addScripted(
      scene,
      'Faulty',
      writeScript('Faulty', `void update(double delta_time) override {\n${statements}\n}`),
    );
    addScripted(
      scene,
      'Hero',
      writeScript('Hero', 'void update() { element().set_x(element().get_x() + 1); }'),
    );
    const { step, host, getPosition } = await play(scene);
    step(3);
    expect(host.logEntries).toMatchObject([
      { level: 'error', location: { path: 'scripts/Faulty.cpp', line: 3 } },
    ]);
    expect(getPosition('Hero').x).toBe(3);
  });

  test('the intrinsics of the library are not available', () => {
    expect(listErrors('void start() override { __call(this, "valueOf"); }')).toEqual([
      ['unknownName', 2],
    ]);
  });

  test('a script cannot hold a native value of the library', () => {
    expect(
      listErrors('struct Spy : std::ostream { void peek() { auto text = data->text; } };'),
    ).toEqual([['inaccessibleMember', 2]]);
  });

  test('names of JavaScript stay the script’s own', async () => {
    const { step, listMessages } = await playScript(
      'int constructor = 1, __proto__ = 2, globalThis = 3; void start() override { Game::log("\\"); `${" + std::to_string(constructor + __proto__ + globalThis)); }',
    );
    step(1);
    expect(listMessages()).toEqual(['"); `${6']);
  });
});
