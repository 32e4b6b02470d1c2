import { strFromU8, unzipSync } from 'fflate';

/** Returns the HTML in a ZIP that `npm run build:pages` wrote. */
export function readPageHtml(archive: Uint8Array): string {
  return strFromU8(unzipSync(archive)['index.html']);
}

/** Returns the one script of a built page. */
export function extractPageScript(html: string): string {
  return html.slice(html.indexOf('<script>') + '<script>'.length, html.lastIndexOf('</script>'));
}
