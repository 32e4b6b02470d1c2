import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { openExportFixture } from '@glowsmith/engine/export/testing/exportFixtures';

import { createTemporaryDirectory, runTool } from './externalTools';

const directory = createTemporaryDirectory();
const gameDirectory = `${directory}/My game #1 100%`;
writeFileSync(`${directory}/desktop.zip`, await (await openExportFixture()).build('desktop'));
runTool('unzip', ['-q', `${directory}/desktop.zip`, '-d', gameDirectory]);

for (const [launcherName, browserCommand] of [
  ['play-linux.sh', 'chromium'],
  ['play-macos.command', 'open'],
]) {
  test(`${launcherName} passes the game's URL to the browser's app mode`, () => {
    writeFileSync(`${directory}/${browserCommand}`, '#!/bin/sh\nprintf "%s\\n" "$@"\n', {
      mode: 0o755,
    });
    const output = runTool(`${gameDirectory}/${launcherName}`, [], {
      env: { PATH: `${directory}:${process.env.PATH}` },
    });
    assert.equal(
      fileURLToPath(/^--app=(.*)$/m.exec(output)[1]),
      `${gameDirectory}/game/index.html`,
    );
  });
}
