import { describe, expect, test } from '@jest/globals';

import { cppFrontEnd } from './cppFrontEnd';

const PATH = 'scripts/Hero.cpp';

/** `|` in `body` marks the caret. */
function createRequest(body) {
  const text = `using namespace glowsmith;
struct Bag { int coins; private: int secret; };
class Hero : public Script {
  // Counts down.
  int lives;
  void start() override {
    Bag bag; std::vector<Bag*> bags;
    ${body}
  }
  void heal(int amount, bool is_full) {}
};`;
  return [
    { files: [{ path: PATH, source: text.replace('|', '') }], target: 'game' },
    { path: PATH, offset: text.indexOf('|') },
  ];
}

function listItems(body) {
  return cppFrontEnd.listCompletions(...createRequest(body)).items;
}

function listNames(body) {
  return listItems(body).map(({ name }) => name);
}

describe('completion', () => {
  test.each(['bag.|', 'bags[0]->co|', 'if (bag.|) {}', 'heal(bag.|'])(
    '%s offers the accessible members',
    (body) => {
      expect(listNames(body)).toEqual(['coins']);
    },
  );

  test('a bare word offers locals, members, the gameplay API and keywords', () => {
    expect(listNames('b|')).toEqual(
      expect.arrayContaining(['bag', 'lives', 'heal', 'element', 'Scene', 'return']),
    );
  });

  test('a gameplay member has its catalog key and signature', () => {
    expect(listItems('element().|').find(({ name }) => name === 'set_x')).toMatchObject({
      catalogKey: 'setX',
      signature: expect.stringMatching(/^void set_x\(double \w+\)/),
    });
  });

  test('a namespace offers its names without the internals of the library', () => {
    const names = listNames('std::|');
    expect(names).toEqual(expect.arrayContaining(['vector', 'sort', 'cout']));
    expect(names.filter((name) => name.startsWith('__'))).toEqual([]);
  });

  test('a declaration has the comment above it', () => {
    expect(listItems('|').find(({ name }) => name === 'lives')).toMatchObject({
      signature: 'int lives',
      documentation: 'Counts down.',
    });
  });

  test.each(['// bag.|', 'Game::log("bag.|");'])('%s offers nothing', (body) => {
    expect(listNames(body)).toEqual([]);
  });
});

describe('signature help', () => {
  test.each(['heal(std::max(1, 2), |);', 'heal(1, |'])('%s is at the second parameter', (body) => {
    expect(cppFrontEnd.getSignatureHelp(...createRequest(body))).toMatchObject({
      overloads: [{ parameters: ['int amount', 'bool is_full'] }],
      activeParameterIndex: 1,
    });
  });

  test('a class gives its constructors', () => {
    expect(
      cppFrontEnd
        .getSignatureHelp(...createRequest('auto up = Vector3(0, |);'))
        .overloads.map(({ signature }) => signature),
    ).toEqual(['Vector3()', 'Vector3(double x, double y, double z)']);
  });

  test('there is none outside an argument list', () => {
    expect(cppFrontEnd.getSignatureHelp(...createRequest('heal(1, true); |'))).toBeNull();
  });
});

describe('go to definition', () => {
  test.each([
    ['bag.co|ins = 1;', 2, 18],
    ['he|al(1, true);', 10, 8],
    ['B|ag other;', 2, 8],
  ])('%s leads to line %i', (body, line, column) => {
    expect(cppFrontEnd.findDefinition(...createRequest(body))).toMatchObject({
      path: PATH,
      line,
      column,
    });
  });

  test('a name of the library has none', () => {
    expect(cppFrontEnd.findDefinition(...createRequest('bags.cl|ear();'))).toBeNull();
  });
});

test('the API reference lists the events of Script with their catalog keys', () => {
  const { members } = cppFrontEnd.listApiReference().find(({ typeName }) => typeName === 'Script');
  expect(members).toContainEqual(
    expect.objectContaining({ signature: 'void update(double delta_time)', catalogKey: 'update' }),
  );
});
