import { normalizeBranchName, normalizeRemoteUrl } from './remoteAddress';

test.each([
  [' https://GitHub.com/zoe/game/ \n', 'https://github.com/zoe/game'],
  ['github.com/zoe/game', 'https://github.com/zoe/game'],
  ['git@github.com:zoe/game.git', 'https://github.com/zoe/game.git'],
  ['ssh://git@git.example.com:2222/zoe/game.git', 'https://git.example.com/zoe/game.git'],
  ['git clone https://zoe@bitbucket.org/zoe/game.git', 'https://bitbucket.org/zoe/game.git'],
  ['https://github.com/zoe/game/tree/main?tab=readme', 'https://github.com/zoe/game'],
  ['https://gitlab.com/team/games/game/-/tree/main', 'https://gitlab.com/team/games/game'],
])('%j is read as %s', (input, expectedUrl) => {
  expect(normalizeRemoteUrl(input)).toBe(expectedUrl);
});

test.each([
  ['', 'git.urlInvalid'],
  ['zoe/game', 'git.urlInvalid'],
  ['file:///projects/game', 'git.urlInvalid'],
  ["https://example.com/game'$(id)", 'git.urlInvalid'],
  ['http://example.com/game.git', 'git.urlInsecure'],
  ['https://zoe:secret@example.com/game.git', 'git.urlHasPassword'],
  ['zoe:secret@example.com/game.git', 'git.urlHasPassword'],
])('%j is refused with %s', (input, code) => {
  expect(() => normalizeRemoteUrl(input)).toThrow(code);
});

test.each(['', 'my branch', '../main', 'a//b', 'main.lock', '-f', 'HEAD'])(
  'the branch name %j is refused',
  (name) => {
    expect(() => normalizeBranchName(name)).toThrow('git.branchInvalid');
  },
);
