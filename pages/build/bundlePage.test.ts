import { createHash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import { extractPageScript } from '@glowsmith/engine/channel/pageArchive';

import { bundlePage } from './bundlePage';

/** Each of these ends a script, changes how HTML parses it, or is replaced by the HTML parser. */
const UNSAFE_TEXTS = ['</script>', '<!--', '\0'];
let html;

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'glowsmith-page-'));
  await writeFile(
    path.join(directory, 'main.ts'),
    `globalThis.text = String.raw\`${UNSAFE_TEXTS.join('')}\`; globalThis.pattern = /^[–—]$/;`,
  );
  html = await bundlePage({ name: 'test', entryPoint: 'main.ts' }, directory);
  await rm(directory, { recursive: true });
});

test('the inline script holds nothing that the HTML parser acts on', () => {
  expect(UNSAFE_TEXTS.filter((text) => extractPageScript(html).includes(text))).toEqual([]);
});

test('escaping leaves the value of a raw string as it was', () => {
  const globals = {};
  runInNewContext(extractPageScript(html), globals);
  expect(globals.text).toBe(UNSAFE_TEXTS.join(''));
});

test('the page is ASCII, and a regular expression still matches its other characters', () => {
  const globals = {};
  runInNewContext(extractPageScript(html), globals);
  expect([Buffer.byteLength(html), globals.pattern.test('—')]).toEqual([html.length, true]);
});

test('the security policy allows the script by its hash', () => {
  expect(html).toContain(
    `script-src 'sha256-${createHash('sha256').update(extractPageScript(html)).digest('base64')}'`,
  );
});
