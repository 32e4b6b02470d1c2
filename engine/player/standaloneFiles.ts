import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

import { encodeBase64 } from '../channel/base64';
import { extractPageScript, readDeflatedScript, readPageHtml } from '../channel/pageArchive';
import type { ArchiveFile } from '../export/ArchiveFile';
import { playerErrorMessages } from '../locales/errors/player';
import type { ProjectReader } from '../project/ProjectReader';
import type { FileAsset } from '../project/records/asset';
import type { Steps } from '../tasks/steps';
import { mapByteChunks, runInSlices } from '../tasks/steps';
import { isGameRecord, listGameFiles } from './gameRecords';
import { PLAYER_FAILURE_CODES } from './playerProtocol';
import type { StandaloneGame } from './standaloneGame';

export interface StandaloneSources {
  reader: ProjectReader;
  /** From `compileProject`. */
  code: string;
  /** The bytes of the ZIP that `getPlayerPageName` names. */
  playerArchive: Uint8Array;
  readAssetContent(asset: FileAsset): Promise<Uint8Array>;
}

const RECORDS_PER_STATEMENT = 100;

// `'self'` matches nothing on a page that was opened from `file://`.
const SECURITY_POLICY =
  "default-src 'none'; script-src 'self' file: 'unsafe-eval'; style-src 'unsafe-inline'; font-src data:; img-src 'self' data:";

const LOADING_STYLE = `
body { margin: 0; background: #0b1218; }
body::before { content: ''; position: fixed; inset: 0; margin: auto; width: 36px; height: 36px; border: 3px solid #243444; border-top-color: #87fbff; border-radius: 50%; animation: spin 1s linear infinite; }
body.loaded::before { content: none; }
@keyframes spin { to { transform: rotate(1turn); } }
`;

function createIndexHtml(title: string, scriptPaths: readonly string[]): string {
  const escapedTitle = title.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return [
    '<!doctype html>',
    '<html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${SECURITY_POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">',
    `<title>${escapedTitle}</title><link rel="icon" href="data:,">`,
    `<style>${LOADING_STYLE}</style></head><body>`,
    ...scriptPaths.map((path) => `<script defer src="${path}"></script>`),
    '</body></html>',
  ].join('\n');
}

/** JSON parses faster than an object literal, and gives `__proto__` no special meaning. */
function formatJsonExpression(value: unknown): string {
  return `JSON.parse(${JSON.stringify(JSON.stringify(value))})`;
}

function* encodeGameScript({ reader, code }: StandaloneSources): Steps<Uint8Array> {
  const failureMessages = Object.fromEntries(
    PLAYER_FAILURE_CODES.map((failureCode) => [failureCode, playerErrorMessages[failureCode]]),
  );
  const game: StandaloneGame = {
    records: [],
    code,
    files: {},
    failureMessages: failureMessages as StandaloneGame['failureMessages'],
  };
  const statements = [strToU8(`window.glowsmithGame = ${formatJsonExpression(game)};\n`)];
  const records = reader.listAllRecords().filter(isGameRecord);
  for (let start = 0; start < records.length; start += RECORDS_PER_STATEMENT) {
    yield;
    const expression = formatJsonExpression(records.slice(start, start + RECORDS_PER_STATEMENT));
    statements.push(strToU8(`glowsmithGame.records.push(...${expression});\n`));
  }
  return concatBytes(...statements);
}

function* encodeAssetScript({ contentHash }: FileAsset, content: Uint8Array): Steps<Uint8Array> {
  const base64Chunks = yield* mapByteChunks(content, (chunk) => strToU8(encodeBase64(chunk)));
  return concatBytes(
    strToU8(`glowsmithGame.files["${contentHash}"] = "`),
    ...base64Chunks,
    strToU8('";\n'),
  );
}

/**
 * Lists the files of a playable site. Code and assets are classic scripts, so it also runs from
 * `file://`. Contents are produced on demand, so that a caller holds one at a time.
 */
export function listStandaloneFiles(sources: StandaloneSources): ArchiveFile[] {
  const { reader, playerArchive, readAssetContent } = sources;
  const scripts: ArchiveFile[] = [
    { path: 'game.js', readContent: () => runInSlices(encodeGameScript(sources)) },
    ...listGameFiles(reader).map((asset) => ({
      path: `files/${asset.contentHash}.js`,
      readContent: async () => runInSlices(encodeAssetScript(asset, await readAssetContent(asset))),
    })),
    {
      path: 'player.js',
      readContent: async () => strToU8(extractPageScript(await readPageHtml(playerArchive))),
      readDeflatedContent: () => readDeflatedScript(playerArchive),
    },
  ];
  const html = createIndexHtml(
    reader.getProject().name,
    scripts.map(({ path }) => path),
  );
  return [{ path: 'index.html', readContent: async () => strToU8(html) }, ...scripts];
}
