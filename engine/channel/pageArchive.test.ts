import { inflateRawSync } from 'node:zlib';

import { strToU8, zipSync } from 'fflate';

import { createPageArchive, readDeflatedScript, readPageHtml } from './pageArchive';

test('a page that takes several steps to decode is read whole', async () => {
  const html = Array.from({ length: 20_000 }, (_, index) => `<p>${index}`).join('');
  expect(await readPageHtml(zipSync({ 'index.html': strToU8(html) }, { level: 0 }))).toBe(html);
});

test('an exported page has its script as a deflate stream, with its checksum and length', () => {
  const { bytes, ...fields } = readDeflatedScript(
    createPageArchive('<script>123456789</script>', true),
  );
  // 0xcbf43926 is the check value of CRC-32.
  expect({ script: inflateRawSync(bytes).toString(), ...fields }).toEqual({
    script: '123456789',
    crc32: 0xcbf43926,
    sizeBytes: 9,
  });
});
