import { strFromU8, unzipSync } from 'fflate';

import { mapByteChunks, runInSlices } from '../tasks/steps';

/**
 * Returns the HTML in a ZIP that `npm run build:pages` wrote. A page is ASCII, so it is decoded as
 * Latin-1: Expo's UTF-8 decoder is JavaScript, and takes seconds for megabytes.
 */
export async function readPageHtml(archive: Uint8Array): Promise<string> {
  const bytes = unzipSync(archive)['index.html'];
  const parts = await runInSlices(mapByteChunks(bytes, (chunk) => strFromU8(chunk, true)));
  return parts.join('');
}

/** Returns the one script of a built page. */
export function extractPageScript(html: string): string {
  return html.slice(html.indexOf('<script>') + '<script>'.length, html.lastIndexOf('</script>'));
}
