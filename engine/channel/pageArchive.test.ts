import { strToU8, zipSync } from 'fflate';

import { readPageHtml } from './pageArchive';

test('a page that takes several steps to decode is read whole', async () => {
  const html = Array.from({ length: 20_000 }, (_, index) => `<p>${index}`).join('');
  expect(await readPageHtml(zipSync({ 'index.html': strToU8(html) }, { level: 0 }))).toBe(html);
});
