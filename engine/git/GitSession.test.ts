import { FakeGitClient } from '../../test/fakes/FakeGitClient';
import { addSoundAsset, openTestSession } from '../project/testing/openTestSession';
import { GitSession } from './GitSession';

const AUTHOR = { name: 'Zoë', email: 'zoe@example.com' };

async function openEditedProject() {
  const { session } = await openTestSession();
  await addSoundAsset(session, 'assets/jump.wav', Uint8Array.of(1));
  const client = new FakeGitClient();
  await client.initialize({ url: '', branch: 'main' });
  return { session, client, git: new GitSession(session, client) };
}

test('the project is saved before an operation runs', async () => {
  const { session, git } = await openEditedProject();
  expect(await git.run(async () => session.saveState)).toBe('saved');
});

test.each([
  ['updated', false],
  ['upToDate', true],
  ['conflicted', true],
])('after a pull that is %s, canUndo is %s', async (pullResult, canUndo) => {
  const { session, client, git } = await openEditedProject();
  client.pullResult = pullResult;
  await git.pull(AUTHOR);
  expect(session.history.canUndo).toBe(canUndo);
});

test('an operation runs after an earlier one fails', async () => {
  const { git } = await openEditedProject();
  const results = await Promise.allSettled([
    git.run((client) => client.commit('Empty', AUTHOR)),
    git.run((client) => client.getStatus()),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
