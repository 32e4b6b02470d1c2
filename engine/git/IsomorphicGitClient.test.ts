import { readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';

import { removeElement } from '../project/edits/elementEdits';
import { addSoundAsset } from '../project/testing/openTestSession';
import { IsomorphicGitClient } from './IsomorphicGitClient';
import { localGitWorker } from './testing/localGitWorker';
import {
  AUTHOR,
  cloneProject,
  createTransport,
  SCRIPT_PATH,
  SCRIPT_SOURCE,
  shareProject,
  startProject,
} from './testing/openGitProject';
import { GIT_TOKEN, runGit, startGitServer } from './testing/startGitServer';

const server = await startGitServer();
afterAll(() => server.stop());

const moveTo = (x) => ({ transform: { pos: { x, y: 0, z: 0 } } });
const getSound = ({ session }) => session.store.listRecords('asset')[0];

async function replaceSound(person, bytes) {
  const { id } = getSound(person);
  const replacement = await addSoundAsset(person.session, 'assets/replacement.wav', bytes);
  person.applyEdit((transaction) => {
    transaction.removeRecord(replacement.id);
    transaction.putRecord({ ...replacement, id, path: 'assets/jump.wav' });
  });
}

/** Applies `edit` with a different value on each phone. The teammate pushes, and the creator pulls. */
async function pullDivergedEdits(edit) {
  const shared = await shareProject(server);
  await edit(shared.teammate, 7);
  await shared.teammate.commitAndPush();
  await edit(shared.creator, 3);
  await shared.creator.commit();
  return { ...shared, result: await shared.creator.pull() };
}

function pushFromDesktop(repository, writeFiles) {
  const directory = server.createCheckout(repository);
  writeFiles(directory);
  runGit(directory, 'add', '--all');
  runGit(directory, 'commit', '--message', 'Edit on a desktop');
  runGit(directory, 'push', 'origin', 'HEAD:main');
}

describe('a round trip', () => {
  test('puts the commit on the remote and empties the change list', async () => {
    const { repository, creator } = await shareProject(server);
    creator.updateElement('Hero', moveTo(2));
    await creator.commitAndPush('move');
    expect(runGit(repository.directory, 'log', '--format=%s by %an')).toBe(
      'move by Zoë\nStart by Zoë',
    );
    expect(await creator.client.getStatus()).toMatchObject({ changes: [], unpushedCommitCount: 0 });
  });

  test('writes objects that git fsck accepts', async () => {
    const { repository, creator } = await pullDivergedEdits((person, value) =>
      person.addSprite(`Sprite ${value}`),
    );
    await creator.client.push();
    expect(runGit(repository.directory, 'fsck', '--strict')).toBe('');
  });

  test('works in a clone that is shallower than the history', async () => {
    const { repository } = await shareProject(server);
    const directory = server.createCheckout(repository);
    for (let index = 0; index < 25; index++)
      runGit(directory, 'commit', '--allow-empty', '--message', `Step ${index}`);
    runGit(directory, 'push');
    const creator = await cloneProject(server, repository.url);
    creator.addSprite('Enemy');
    await creator.commit();
    pushFromDesktop(repository, (checkout) => writeFileSync(`${checkout}/README.md`, 'Hello'));
    await creator.pull();
    await creator.client.push();
    expect(runGit(repository.directory, 'rev-list', '--count', 'main')).toBe('29');
  });

  test('joins a repository that was created with a README', async () => {
    const repository = server.createRepository();
    pushFromDesktop(repository, (directory) => writeFileSync(`${directory}/README.md`, 'Hello'));
    const creator = await startProject(server, repository);
    await creator.commit();
    await creator.pull();
    await creator.client.push();
    expect(runGit(repository.directory, 'ls-tree', '--name-only', 'main').split('\n')).toEqual(
      expect.arrayContaining(['README.md', 'project.json']),
    );
  });

  test('keeps a symbolic link in the commit without checking it out', async () => {
    const { repository, creator } = await shareProject(server);
    pushFromDesktop(repository, (directory) => symlinkSync('project.json', `${directory}/link`));
    await creator.pull();
    creator.addSprite('Enemy');
    await creator.commitAndPush();
    expect(runGit(repository.directory, 'ls-tree', 'main', 'link')).toMatch(/^120000/);
    await expect(creator.readText('link')).rejects.toThrow();
  });

  test('switches to a branch that only the remote has', async () => {
    const { creator, teammate } = await shareProject(server);
    await teammate.client.switchBranch('levels/two');
    teammate.addSprite('Boss');
    await teammate.commitAndPush();
    await creator.runAndReload(() => creator.client.switchBranch('levels/two'));
    expect(creator.findElement('Boss')).toBeDefined();
  });
});

describe('a transfer', () => {
  async function pushWithTokens(tokensByOrigin) {
    const creator = await startProject(server, server.createRepository());
    await creator.commit();
    server.receivedTokens.length = 0;
    return new IsomorphicGitClient(
      creator.fileSystem,
      createTransport(tokensByOrigin),
      creator.session,
      localGitWorker,
    ).push();
  }

  test('asks for a token, and does not send another host’s', async () => {
    await expect(pushWithTokens({ 'https://git.example.com': GIT_TOKEN })).rejects.toMatchObject({
      code: 'git.tokenRequired',
    });
    expect(server.receivedTokens).toEqual([]);
  });

  test('reports a rejected token', async () => {
    await expect(pushWithTokens({ [server.origin]: 'expired' })).rejects.toMatchObject({
      code: 'git.tokenRejected',
    });
  });

  test('refuses to push over newer commits', async () => {
    const { creator, teammate } = await shareProject(server);
    teammate.addSprite('Enemy');
    await teammate.commitAndPush();
    creator.addSprite('Door');
    await expect(creator.commitAndPush()).rejects.toMatchObject({ code: 'git.pullFirst' });
  });

  test('reports why the remote refused a push, and keeps the commit unpushed', async () => {
    const { repository, creator } = await shareProject(server);
    writeFileSync(`${repository.directory}/hooks/pre-receive`, '#!/bin/sh\nexit 1', {
      mode: 0o755,
    });
    creator.addSprite('Door');
    await expect(creator.commitAndPush()).rejects.toMatchObject({
      code: 'git.pushRefused',
      parameters: { detail: 'pre-receive hook declined' },
    });
    expect((await creator.client.getStatus()).unpushedCommitCount).toBe(1);
  });

  test('sends only the objects that the remote lacks', async () => {
    const { repository, creator } = await shareProject(server);
    runGit(repository.directory, 'config', 'receive.unpackLimit', '1');
    creator.writeScript('changed');
    await creator.commitAndPush();
    const objectLines = runGit(repository.directory, 'rev-list', '--objects', 'main~..main');
    expect(runGit(repository.directory, 'count-objects', '-v')).toContain(
      `in-pack: ${objectLines.split('\n').length}\n`,
    );
  });

  test('pushes objects that are stored in a packfile', async () => {
    const { repository, creator } = await shareProject(server);
    runGit(repository.directory, 'repack', '-a');
    const { fileSystem, session } = creator;
    const objectsDirectory = `${session.filesDirectory}/.git/objects`;
    await fileSystem.remove(objectsDirectory);
    await fileSystem.makeDirectory(`${objectsDirectory}/pack`);
    for (const name of readdirSync(`${repository.directory}/objects/pack`)) {
      const bytes = readFileSync(`${repository.directory}/objects/pack/${name}`);
      await fileSystem.writeBytes(`${objectsDirectory}/pack/${name}`, bytes);
    }
    const emptyRepository = server.createRepository();
    await creator.client.setRemoteUrl(emptyRepository.url);
    await creator.client.push();
    expect(runGit(emptyRepository.directory, 'rev-list', '--objects', 'main')).toBe(
      runGit(repository.directory, 'rev-list', '--objects', 'main'),
    );
  });

  test.each([1, 2, 4])('can be repeated after write %i of a pull fails', async (index) => {
    const { repository, creator } = await shareProject(server);
    pushFromDesktop(repository, (directory) => writeFileSync(`${directory}/README.md`, 'Hello'));
    creator.fileSystem.remainingWriteCount = index;
    await expect(creator.client.pull(AUTHOR)).rejects.toThrow('ENOSPC');
    creator.fileSystem.remainingWriteCount = Infinity;
    await creator.pull();
    expect(await creator.readText('README.md')).toBe('Hello');
  });

  test.each([
    ['a missing repository', () => [`${server.origin}/missing.git`], 'git.repositoryNotFound'],
    ['an empty repository', () => [server.createRepository().url], 'git.remoteEmpty'],
    [
      'a missing branch',
      async () => [(await shareProject(server)).repository.url, 'other'],
      'git.branchMissing',
    ],
  ])('refuses to clone %s', async (_description, getRemote, code) => {
    await expect(cloneProject(server, ...(await getRemote()))).rejects.toMatchObject({ code });
  });
});

describe('local changes', () => {
  test('list a scene by its name', async () => {
    const { creator } = await shareProject(server);
    creator.updateElement('Hero', moveTo(2));
    await creator.session.save();
    expect((await creator.client.getStatus()).changes).toMatchObject([
      { kind: 'modified', recordName: 'Main' },
    ]);
  });

  test('show a move as one property of the element', async () => {
    const { creator } = await shareProject(server);
    creator.updateElement('Hero', moveTo(2));
    await creator.session.save();
    const diff = await creator.client.getFileDiff(
      `scenes/${creator.findElement('Hero').containerId}.json`,
    );
    expect(diff.differences).toMatchObject([
      { location: { records: [{ name: 'Hero' }], keys: ['transform', 'pos'] }, second: { x: 2 } },
    ]);
  });

  test('are discarded for one file only', async () => {
    const { creator } = await shareProject(server);
    creator.writeScript('edited');
    creator.addSprite('Enemy');
    await creator.runAndReload(() => creator.client.discardChanges([SCRIPT_PATH]));
    expect([await creator.readText(SCRIPT_PATH), creator.findElement('Enemy')?.name]).toEqual([
      SCRIPT_SOURCE,
      'Enemy',
    ]);
  });

  test('discard an asset’s record together with its file', async () => {
    const { creator } = await shareProject(server);
    await addSoundAsset(creator.session, 'assets/coin.wav', Uint8Array.of(9));
    await creator.runAndReload(() => creator.client.discardChanges(['assets/coin.wav']));
    expect(creator.session.store.listRecords('asset')).toHaveLength(1);
  });

  test('leave out keystores and ignored files', async () => {
    const { creator } = await shareProject(server);
    for (const [path, text] of Object.entries({
      '.gitignore': '*.log',
      'debug.log': 'log',
      'release.p12': 'key',
    })) {
      await creator.fileSystem.writeText(`${creator.session.filesDirectory}/${path}`, text);
    }
    expect((await creator.client.getStatus()).changes).toMatchObject([{ path: '.gitignore' }]);
  });

  test('survive a pull of other files', async () => {
    const { creator, teammate } = await shareProject(server);
    teammate.addSprite('Enemy');
    await teammate.commitAndPush();
    creator.writeScript('uncommitted');
    await creator.pull();
    expect([await creator.readText(SCRIPT_PATH), creator.findElement('Enemy')?.name]).toEqual([
      'uncommitted',
      'Enemy',
    ]);
  });

  test('stop a pull that would replace them', async () => {
    const { creator, teammate } = await shareProject(server);
    teammate.writeScript('theirs');
    await teammate.commitAndPush();
    creator.writeScript('uncommitted');
    await expect(creator.pull()).rejects.toMatchObject({ code: 'git.uncommittedChanges' });
    expect(await creator.readText(SCRIPT_PATH)).toBe('uncommitted');
  });

  test('stay as they are when the remote project is damaged', async () => {
    const { repository, creator } = await shareProject(server);
    pushFromDesktop(repository, (directory) => writeFileSync(`${directory}/project.json`, '{'));
    await expect(creator.pull()).rejects.toMatchObject({ code: 'git.resultInvalid' });
    expect(await creator.readText('project.json')).toContain('formatVersion');
  });
});

describe('a merge', () => {
  test('combines different properties of one element', async () => {
    const { creator } = await pullDivergedEdits((person, value) =>
      person.updateElement(
        'Hero',
        value === 7 ? moveTo(7) : { transform: { rot: { x: 0, y: 0, z: 45 } } },
      ),
    );
    expect(creator.findElement('Hero').transform).toMatchObject({ pos: { x: 7 }, rot: { z: 45 } });
  });

  test('keeps both files that were imported under one name', async () => {
    const { creator } = await pullDivergedEdits((person, value) =>
      addSoundAsset(person.session, 'assets/coin.wav', Uint8Array.of(value + 48)),
    );
    expect([
      await creator.readText('assets/coin.wav'),
      await creator.readText('assets/coin 2.wav'),
    ]).toEqual(['3', '7']);
  });

  test('blocks push while a conflict is unresolved', async () => {
    const { creator, result } = await pullDivergedEdits((person, value) =>
      person.updateElement('Hero', moveTo(value)),
    );
    expect(result).toBe('conflicted');
    await expect(creator.client.push()).rejects.toMatchObject({ code: 'git.conflictsUnresolved' });
    await expect(creator.client.finishMerge(AUTHOR)).rejects.toMatchObject({
      code: 'git.conflictsUnresolved',
    });
  });

  test.each([
    ['mine', 3],
    ['theirs', 7],
  ])('resolved as %s gives x = %i', async (side, expectedX) => {
    const { creator } = await pullDivergedEdits((person, value) =>
      person.updateElement('Hero', moveTo(value)),
    );
    await creator.resolveConflicts({ side });
    expect(creator.findElement('Hero').transform.pos.x).toBe(expectedX);
  });

  test('conflicts when one side deletes an element that the other edits', async () => {
    const { result } = await pullDivergedEdits((person, value) =>
      value === 7
        ? person.updateElement('Hero', moveTo(7))
        : person.applyEdit((transaction) =>
            removeElement(transaction, person.findElement('Hero').id),
          ),
    );
    expect(result).toBe('conflicted');
  });

  test('takes an edited script as the resolution', async () => {
    const { creator } = await pullDivergedEdits((person, value) =>
      person.writeScript(`speed ${value}`),
    );
    await creator.resolveConflicts({ text: 'speed 5' });
    expect(await creator.readText(SCRIPT_PATH)).toBe('speed 5');
  });

  test('refuses an edited script that still has conflict markers', async () => {
    const { creator } = await pullDivergedEdits((person, value) =>
      person.writeScript(`speed ${value}`),
    );
    const [{ detail }] = (await creator.client.getStatus()).conflicts;
    await expect(creator.resolveConflicts({ text: detail.markedText })).rejects.toMatchObject({
      code: 'git.conflictMarkersRemain',
    });
  });

  test('includes a commit that was made while its conflicts waited', async () => {
    const { creator } = await pullDivergedEdits((person, value) =>
      person.updateElement('Hero', moveTo(value)),
    );
    creator.addSprite('Enemy');
    await creator.commit();
    await creator.resolveConflicts({ side: 'theirs' });
    expect(creator.findElement('Enemy')).toBeDefined();
  });
});

describe('no data is lost', () => {
  test('when a conflict is resolved: the remote’s other changes stay', async () => {
    const { repository, creator } = await pullDivergedEdits((person, value) => {
      person.updateElement('Hero', moveTo(value));
      if (value !== 7) return;
      person.updateElement('Coin', moveTo(9));
      person.writeScript('their script');
    });
    await creator.resolveConflicts({ side: 'mine' });
    await creator.client.push();
    expect(runGit(repository.directory, 'show', `main:${SCRIPT_PATH}`)).toBe('their script');
    expect(creator.findElement('Coin').transform.pos.x).toBe(9);
  });

  test('when both sides replace a binary file: it conflicts, and the chosen bytes stay intact', async () => {
    const { creator, teammate } = await pullDivergedEdits((person, value) =>
      replaceSound(person, Uint8Array.of(0, 255, 10, value)),
    );
    expect((await creator.client.getStatus()).conflicts).toMatchObject([
      { path: 'assets/jump.wav', detail: { type: 'binary' } },
    ]);
    await creator.resolveConflicts({ side: 'theirs' });
    expect(getSound(creator)).toEqual(getSound(teammate));
    expect(await creator.session.readAssetContent(getSound(creator))).toEqual(
      Uint8Array.of(0, 255, 10, 7),
    );
  });

  test('after a merge: the working tree holds the merged text', async () => {
    const { creator } = await pullDivergedEdits((person, value) =>
      person.writeScript(SCRIPT_SOURCE.replace(value === 7 ? '1' : '5', 'edited')),
    );
    expect(await creator.readText(SCRIPT_PATH)).toBe(
      'line edited\nline 2\nline 3\nline 4\nline edited\n',
    );
  });

  test('when an edit keeps a file’s size and time: it is still a change', async () => {
    const { creator } = await shareProject(server);
    const file = creator.fileSystem.files.get(`${creator.session.filesDirectory}/${SCRIPT_PATH}`);
    await creator.client.getStatus();
    file.bytes[0] ^= 1;
    expect((await creator.client.getStatus()).changes).toMatchObject([{ path: SCRIPT_PATH }]);
  });
});
