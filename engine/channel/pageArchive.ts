import { gzipSync, strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { DeflatedContent } from '../export/ArchiveFile';
import { mapByteChunks, runInSlices } from '../tasks/steps';

const HTML_ENTRY_NAME = 'index.html';
const SCRIPT_ENTRY_NAME = 'script.js.gz';
/** A fixed time makes the same sources give the same archive. */
const ARCHIVE_TIME = new Date(2020, 0, 1);
/** RFC 1952, without optional fields. The trailer holds the content's CRC-32 and length. */
const GZIP_HEADER_BYTES = 10;
const GZIP_TRAILER_BYTES = 8;

/**
 * Returns the ZIP of a built page. A page that `isExported` also gets its script compressed, so that an
 * export need not send it to the worker page.
 */
export function createPageArchive(html: string, isExported = false): Uint8Array {
  const entries: Record<string, Uint8Array> = { [HTML_ENTRY_NAME]: strToU8(html) };
  if (isExported)
    entries[SCRIPT_ENTRY_NAME] = gzipSync(strToU8(extractPageScript(html)), { mtime: 0 });
  // Stored, because inflating megabytes would block the app's JavaScript thread for seconds.
  return zipSync(entries, { level: 0, mtime: ARCHIVE_TIME });
}

function readEntry(archive: Uint8Array, entryName: string): Uint8Array {
  const bytes = unzipSync(archive, { filter: ({ name }) => name === entryName })[entryName];
  if (!bytes) throw new Error(`The page archive has no entry ${entryName}`);
  return bytes;
}

/**
 * Returns the HTML in a page's archive. A page is ASCII, so it is decoded as Latin-1: Expo's UTF-8
 * decoder is JavaScript, and takes seconds for megabytes.
 */
export async function readPageHtml(archive: Uint8Array): Promise<string> {
  const bytes = readEntry(archive, HTML_ENTRY_NAME);
  const parts = await runInSlices(mapByteChunks(bytes, (chunk) => strFromU8(chunk, true)));
  return parts.join('');
}

/** Returns the script in the archive of an exported page, without inflating it. */
export function readDeflatedScript(archive: Uint8Array): DeflatedContent {
  const gzip = readEntry(archive, SCRIPT_ENTRY_NAME);
  const trailerOffset = gzip.length - GZIP_TRAILER_BYTES;
  const trailer = new DataView(gzip.buffer, gzip.byteOffset + trailerOffset);
  return {
    bytes: gzip.subarray(GZIP_HEADER_BYTES, trailerOffset),
    crc32: trailer.getUint32(0, true),
    sizeBytes: trailer.getUint32(4, true),
  };
}

/** Returns the one script of a built page. */
export function extractPageScript(html: string): string {
  return html.slice(html.indexOf('<script>') + '<script>'.length, html.lastIndexOf('</script>'));
}
