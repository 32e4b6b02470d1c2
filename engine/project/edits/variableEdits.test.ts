import { createScriptRecord } from '../records/textFiles';
import { createTestProject } from '../testing/createTestProject';
import { addVariable, renameVariable } from './variableEdits';

function createProjectWithScore() {
  const project = createTestProject();
  const addNumber = (name, ownerId = null) =>
    project.history.applyEdit((transaction) =>
      addVariable(transaction, { name, ownerId, type: 'number' }),
    );
  return { ...project, addNumber, score: addNumber('score') };
}

test.each(['', '2fast', 'high score', 'puntuación'])(
  'the variable name "%s" is refused',
  (name) => {
    expect(() => createProjectWithScore().addNumber(name)).toThrow('project.variableNameInvalid');
  },
);

test('a name is refused twice in one scope, even with surrounding spaces', () => {
  expect(() => createProjectWithScore().addNumber(' score ')).toThrow('project.variableNameTaken');
});

test('a name can repeat in another scope', () => {
  const { addNumber, sceneId, add } = createProjectWithScore();
  expect([addNumber('score', sceneId).scope, addNumber('score', add().id).scope]).toEqual([
    'scene',
    'element',
  ]);
});

test('a rename updates variable calls in code and leaves other strings', () => {
  const { store, history, score } = createProjectWithScore();
  const script = createScriptRecord(
    'scripts/Hero.cs',
    'Variables.Add("score", 1); Variables::getNumber( "score"); Log("score");',
  );
  history.applyEdit((transaction) => transaction.putRecord(script));
  history.applyEdit((transaction) => renameVariable(transaction, score.id, 'coins'));
  expect(store.getRecord('script', script.id).source).toBe(
    'Variables.Add("coins", 1); Variables::getNumber( "coins"); Log("score");',
  );
});
