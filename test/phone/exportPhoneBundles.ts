import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPreviewAssets, runExpo } from '../../dev/scripts/expoCommands';

const GENERATED_DIRECTORY = 'mobile/assets/generated';
const HERMES_MAGIC = 'c61fbc03c103191f';
/** Source maps name each module by its path from the repository's root. */
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test)\/|^(?!.*node_modules).*(\/testing\/|\.test\.tsx?$)/;

interface PlatformMetadata {
  bundle: string;
  /** `path` ends with the MD5 of the asset's content. */
  assets: { path: string }[];
}

function checkPlatform(
  outputDirectory: string,
  platform: string,
  { bundle, assets }: PlatformMetadata,
): void {
  const bundlePath = path.join(outputDirectory, bundle);
  const bytecode = readFileSync(bundlePath);
  assert.equal(
    bytecode.toString('hex', 0, 8),
    HERMES_MAGIC,
    `The ${platform} bundle is not Hermes bytecode`,
  );

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(
    sources.includes('/mobile/index.ts'),
    `The ${platform} source map does not list /mobile/index.ts`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development files`,
  );

  const archiveNames = readdirSync(GENERATED_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).filter((name) => name.endsWith('.zip'));
  assert(archiveNames.length > 0, `${GENERATED_DIRECTORY} has no ZIP file`);
  for (const name of archiveNames) {
    const hash = createHash('md5')
      .update(readFileSync(path.join(GENERATED_DIRECTORY, name)))
      .digest('hex');
    assert(
      assets.some((asset) => asset.path.endsWith(hash)),
      `The ${platform} export lacks ${name}`,
    );
  }
  console.log(
    `${platform}: ${(bytecode.length / 2 ** 20).toFixed(1)} MiB of bytecode, ${sources.length} modules, ${archiveNames.length} archives`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'glowsmith-phone-'));
try {
  buildPreviewAssets();
  await runExpo('mobile', [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of ['android', 'ios'])
    checkPlatform(outputDirectory, platform, fileMetadata[platform]);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
