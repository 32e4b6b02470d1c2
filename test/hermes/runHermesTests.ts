import { deepStrictEqual } from 'node:assert';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { runInHermes } from './runInHermes';

const casesDirectory = fileURLToPath(new URL('cases', import.meta.url));
const [nameFilter = ''] = process.argv.slice(2);

for (const fileName of readdirSync(casesDirectory).filter((name) => name.includes(nameFilter))) {
  test(`${fileName} gives the same result under Hermes as under Node`, async () => {
    const modulePath = join(casesDirectory, fileName);
    const { run } = await import(modulePath);
    const expected = JSON.parse(JSON.stringify(await run()));
    deepStrictEqual(await runInHermes(modulePath), expected);
  });
}
