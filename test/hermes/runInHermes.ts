import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const RESULT_PREFIX = 'HERMES_RESULT ';
const BINARY_DIRECTORY_BY_PLATFORM = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** The syntax that the command-line VM lacks. Everything else runs natively, as on a phone. */
const TRANSFORMS = [
  'transform-async-to-generator',
  'transform-block-scoping',
  'transform-classes',
  'transform-named-capturing-groups-regex',
  'transform-unicode-property-regex',
  'transform-unicode-regex',
];

/** As in React Native, promise callbacks run before the next timer. */
const VM_OPTIONS = ['-O', '-w', '-Xmicrotask-queue'];

const require = createRequire(import.meta.url);

async function bundleModule(modulePath: string, unusedImports: string[]): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        import './hostGlobals.js';
        import { run } from ${JSON.stringify(modulePath)};
        Promise.resolve(JSON.parse(globalThis.inputJson)).then(run).then(
          (result) => print('${RESULT_PREFIX}' + JSON.stringify(result)),
          (error) => print(error.stack),
        );`,
      resolveDir: dirname(fileURLToPath(import.meta.url)),
    },
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    supported: { 'async-generator': false, 'for-await': false, 'dynamic-import': false },
    external: ['node:*', ...unusedImports],
    logLevel: 'error',
  });
  const { code } = await transformAsync(outputFiles[0].text, {
    babelrc: false,
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [
      [require.resolve('@babel/preset-env'), { targets: 'chrome 90', include: TRANSFORMS }],
    ],
  });
  return code;
}

/**
 * Calls the module's exported `run(input)` in the Hermes VM. Input and result are JSON values.
 * `unusedImports` are patterns of dynamic imports that the run never reaches, which are left out to save time.
 */
export async function runInHermes<Result>(
  modulePath: string,
  input: unknown = null,
  unusedImports: string[] = [],
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'glowsmith-hermes-'));
  try {
    const scriptPath = join(directory, 'bundle.js');
    // The input can be megabytes, so it bypasses the bundler.
    const inputStatement = `globalThis.inputJson = ${JSON.stringify(JSON.stringify(input))};`;
    await writeFile(scriptPath, inputStatement + (await bundleModule(modulePath, unusedImports)));
    const packageDirectory = dirname(require.resolve('hermes-engine-cli/package.json'));
    const binaryPath = join(
      packageDirectory,
      BINARY_DIRECTORY_BY_PLATFORM[process.platform],
      'hermes',
    );
    const { stdout } = await promisify(execFile)(binaryPath, [...VM_OPTIONS, scriptPath], {
      maxBuffer: 2 ** 28,
    });
    const resultLine = stdout.split('\n').find((line) => line.startsWith(RESULT_PREFIX));
    if (!resultLine) throw new Error(`${modulePath} failed under Hermes:\n${stdout}`);
    return JSON.parse(resultLine.slice(RESULT_PREFIX.length));
  } finally {
    await rm(directory, { recursive: true });
  }
}
