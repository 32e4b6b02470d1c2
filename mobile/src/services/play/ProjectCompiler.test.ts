import { createBlock } from '@glowsmith/engine/blocks/blockBuilder';
import { addEventBlock } from '@glowsmith/engine/blocks/edits/blockEdits';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { createScriptRecord } from '@glowsmith/engine/project/records/textFiles';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { ProjectCompiler } from './ProjectCompiler';

const COMPILATION = { code: 'program', problems: [], codeFunctions: [] };

function openCompiler(edit) {
  const project = createTestProject();
  const [hero] = [project.add(), project.add()];
  project.history.applyEdit((transaction) => edit(transaction, hero));
  const runTask = jest.fn().mockResolvedValue(COMPILATION);
  return { compiler: new ProjectCompiler(project, runTask), runTask, hero };
}

const addScript = (transaction) => transaction.putRecord(createScriptRecord('scripts/A.cs', ''));

function addManyBlocks(transaction, hero) {
  const statements = Array.from({ length: 1000 }, () => createBlock('rotateBy', { degrees: 1 }));
  addEventBlock(transaction, hero.id, createBlock('update', {}, statements));
}

test.each([
  ['code', addScript],
  ['many blocks', addManyBlocks],
])('a project with %s is compiled in the worker page', async (_, edit) => {
  expect(await openCompiler(edit).compiler.compileProject()).toBe(COMPILATION);
});

test('the worker page receives the elements that blocks refer to, and no others', async () => {
  const { compiler, runTask, hero } = openCompiler(addManyBlocks);
  await compiler.compileProject();
  const records = runTask.mock.calls[0][1].recordTexts.map((text) => JSON.parse(text));
  expect(records.filter(({ recordType }) => recordType === 'element')).toEqual([hero]);
});

test('after the worker page crashes, the next request compiles again', async () => {
  const { compiler, runTask } = openCompiler(addScript);
  runTask.mockRejectedValueOnce(new AppError('assets.workerStopped'));
  await expect(compiler.compileProject()).rejects.toMatchObject({ code: 'assets.workerStopped' });
  expect(await compiler.compileProject()).toBe(COMPILATION);
});
