import { createTestProject } from '../testing/createTestProject';
import { addSoundAsset, openTestSession } from '../testing/openTestSession';

async function listNames(library) {
  return (await library.listProjects()).map(({ project }) => project?.name).sort();
}

test.each(['a/b', '..', 'لعبتي', '🎮'.repeat(60)])(
  'the name %s is stored as a name, not as a path',
  async (name) => {
    const { library, fileSystem } = await openTestSession({ name });
    expect(await listNames(library)).toEqual([name]);
    expect(fileSystem.listPaths().filter((path) => path.includes(name))).toEqual([]);
  },
);

test.each([
  ['  tEST ', 'project.nameTaken'],
  ['x'.repeat(61), 'project.nameTooLong'],
])('creating a project named "%s" fails with %s and adds nothing', async (name, code) => {
  const { library } = await openTestSession({ name: 'Test' });
  await expect(library.createProject(createTestProject({ name }).store)).rejects.toThrow(code);
  expect(await listNames(library)).toEqual(['Test']);
});

test('a project can be renamed to its own name in another case', async () => {
  const { library, localId } = await openTestSession({ name: 'Test' });
  await library.renameProject(localId, 'TEST');
  expect(await listNames(library)).toEqual(['TEST']);
});

test('a duplicate keeps its asset files after the original is deleted', async () => {
  const { library, localId, session } = await openTestSession();
  const asset = await addSoundAsset(session, 'assets/jump.wav', new Uint8Array([7]));
  await session.close();
  const copyId = await library.duplicateProject(localId, 'Copy');
  await library.deleteProject(localId);
  expect(await (await library.openProject(copyId)).readAssetContent(asset)).toEqual(
    new Uint8Array([7]),
  );
});

test('a damaged project does not hide the others', async () => {
  const { library, fileSystem, session } = await openTestSession({ name: 'Broken' });
  await library.createProject(createTestProject({ name: 'Intact' }).store);
  await fileSystem.writeText(`${session.filesDirectory}/project.json`, '{');
  await fileSystem.remove(session.localDirectory);
  expect(await listNames(library)).toEqual(['Intact', undefined]);
});
