import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { nodeFileSystem } from '../../../cli/nodeFileSystem';
import { compileProject } from '../../compiler/compileProject';
import { readProjectDirectory } from '../storage/projectDirectory';
import { getRecordsById } from '../testing/randomEdits';

// These files are what a release saved. They are never edited or regenerated.
const VERSION_1_DIRECTORY = fileURLToPath(new URL('fixtures/version-1', import.meta.url));

function openVersion1() {
  return readProjectDirectory(nodeFileSystem, `${VERSION_1_DIRECTORY}/project`);
}

test('a project of format version 1 opens with every value that it had, defaults included', async () => {
  const expectedRecords = JSON.parse(readFileSync(`${VERSION_1_DIRECTORY}/records.json`, 'utf8'));
  expect(getRecordsById(await openVersion1())).toMatchObject(expectedRecords);
});

test('the blocks and the script of a version 1 project compile', async () => {
  expect((await compileProject(await openVersion1())).problems).toEqual([]);
});
