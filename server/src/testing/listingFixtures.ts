import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

/** Returns a glTF 2 binary with no meshes, laid out as section 4.4 of the glTF specification says. */
export function createGlb(binaryByteCount = 4) {
  const json = Buffer.from('{"asset":{"version":"2.0"}} ');
  const encodeIntegers = (...values) => Buffer.from(new Uint32Array(values).buffer);
  return Buffer.concat([
    Buffer.from('glTF'),
    encodeIntegers(2, 28 + json.length + binaryByteCount),
    encodeIntegers(json.length),
    Buffer.from('JSON'),
    json,
    encodeIntegers(binaryByteCount),
    Buffer.from('BIN\0'),
    Buffer.alloc(binaryByteCount),
  ]);
}

export function createPng(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 4, background: 'cyan' } })
    .png()
    .toBuffer();
}

export function createZip(files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

export function uploadListing(
  client,
  { file = createGlb(), fileName = 'robot.glb', preview, ...fields } = {},
) {
  const upload = client
    .post('/assets')
    .field({ title: 'Robot', category: 'models', price: '0', ...fields })
    .attach('file', file, { filepath: fileName });
  return preview ? upload.attach('preview', preview, 'preview.png') : upload;
}

export async function createListing(user, options) {
  return (await uploadListing(user.client, options).expect(201)).body;
}

export function downloadFile(client, listing) {
  return client.get(`/assets/${listing.id}/file`).responseType('blob');
}
