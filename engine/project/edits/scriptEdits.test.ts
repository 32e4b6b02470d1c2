import { listRecordUsages } from '../../assets/listRecordUsages';
import { csharpFrontEnd } from '../../compiler/csharp/csharpFrontEnd';
import { makePrefab } from '../prefabs/prefabEdits';
import { createId } from '../primitives';
import { createScriptRecord } from '../records/textFiles';
import { createTestProject } from '../testing/createTestProject';
import {
  addScript,
  attachScript,
  createStarterSource,
  parseNewScriptPath,
  removeScript,
  renameScript,
} from './scriptEdits';

function createProject(sourcesByPath = { 'scripts/Hero.cs': 'class Hero {}' }) {
  const project = createTestProject({ scriptMode: 'csharp' });
  const { store, history } = project;
  const scripts = Object.entries(sourcesByPath).map(([path, source]) =>
    createScriptRecord(path, source),
  );
  history.applyEdit((transaction) => scripts.forEach((script) => transaction.putRecord(script)));
  const element = project.add({
    scripts: [{ id: createId(), path: scripts[0].path, params: { speed: 3 } }],
  });
  return {
    ...project,
    script: scripts[0],
    element,
    create(name) {
      const path = parseNewScriptPath(name, 'csharp');
      const source = createStarterSource(csharpFrontEnd, path);
      return history.applyEdit((transaction) => addScript(transaction, path, source));
    },
    rename: (name) =>
      history.applyEdit((transaction) => renameScript(transaction, scripts[0].id, name)),
    listAttachments: () => store.listRecords('element').flatMap((record) => record.scripts),
    getSources: () =>
      Object.fromEntries(store.listRecords('script').map(({ path, source }) => [path, source])),
  };
}

describe('addScript', () => {
  test.each(['Coin', ' Coin ', 'Coin.cs', 'Coin.CS'])(
    'the name "%s" gives the starter script of the class Coin',
    (name) => {
      expect(createProject().create(name)).toMatchObject({
        path: 'scripts/Coin.cs',
        source: csharpFrontEnd.createStarterScript('Coin'),
      });
    },
  );

  test.each([
    ['', 'project.nameEmpty'],
    ['my coin', 'scripts.nameInvalid'],
    ['2coins', 'scripts.nameInvalid'],
    ['Coin.java', 'scripts.nameInvalid'],
    ['../Coin.cs', 'scripts.nameInvalid'],
    ['hero', 'scripts.nameTaken'],
    ['class', 'scripts.nameReserved'],
    ['Input', 'scripts.nameReserved'],
  ])('the name "%s" is refused with %s', (name, code) => {
    expect(() => createProject().create(name)).toThrow(expect.objectContaining({ code }));
  });
});

describe('renameScript', () => {
  test('an attachment follows the file, with its field values', () => {
    const { rename, listAttachments } = createProject();
    rename('Knight');
    expect(listAttachments()).toMatchObject([{ path: 'scripts/Knight.cs', params: { speed: 3 } }]);
  });

  test('a prefab and its instance both follow the file', () => {
    const { history, element, rename, listAttachments } = createProject();
    history.applyEdit((transaction) => makePrefab(transaction, element.id));
    rename('Knight');
    expect(listAttachments().map(({ path }) => path)).toEqual([
      'scripts/Knight.cs',
      'scripts/Knight.cs',
    ]);
  });

  test('the class is renamed in every file, outside comments and literals', () => {
    const { rename, getSources } = createProject({
      'scripts/Hero.cs': 'class Hero { Hero() {} } // Hero',
      'scripts/Coin.cs': 'Hero owner = Find("Hero"); SuperHero other;',
    });
    rename('Knight');
    expect(getSources()).toEqual({
      'scripts/Knight.cs': 'class Knight { Knight() {} } // Hero',
      'scripts/Coin.cs': 'Knight owner = Find("Hero"); SuperHero other;',
    });
  });

  test('the class keeps its name if a member has the same name', () => {
    const source = 'class Spawn { void Run() { Scene.Spawn(); } }';
    expect(createProject({ 'scripts/Spawn.cs': source }).rename('Maker').source).toBe(source);
  });

  test('an include directive follows a renamed header', () => {
    const { rename, getSources } = createProject({
      'scripts/util.h': '',
      'scripts/Hero.cpp': '#include "util.h"',
    });
    rename('tools');
    expect(getSources()).toEqual({
      'scripts/tools.h': '',
      'scripts/Hero.cpp': '#include "tools.h"',
    });
  });

  test.each(['Moth', 'enemies/Moth.cs'])(
    'a nested file renamed to "%s" stays in its directory',
    (name) => {
      expect(createProject({ 'scripts/enemies/Bat.cs': '' }).rename(name).path).toBe(
        'scripts/enemies/Moth.cs',
      );
    },
  );

  test('the name of another script is refused', () => {
    const { rename } = createProject({ 'scripts/Hero.cs': '', 'scripts/Coin.cs': '' });
    expect(() => rename('COIN')).toThrow(expect.objectContaining({ code: 'scripts.nameTaken' }));
  });
});

test('the uses of a script are the elements that it is attached to', () => {
  const { store, script, element, add } = createProject();
  add();
  expect(listRecordUsages(store, script.id)).toEqual([element]);
});

test('removing a script detaches it', () => {
  const { history, script, listAttachments } = createProject();
  history.applyEdit((transaction) => removeScript(transaction, script.id));
  expect(listAttachments()).toEqual([]);
});

test('a script is attached to an element only once', () => {
  const { history, script, element, listAttachments } = createProject();
  history.applyEdit((transaction) => attachScript(transaction, element.id, script.path));
  expect(listAttachments()).toHaveLength(1);
});
