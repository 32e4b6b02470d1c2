import { once } from 'node:events';
import { request as sendRequest } from 'node:http';

import sharp from 'sharp';

import {
  createGlb,
  createListing,
  createPng,
  createZip,
  downloadFile,
  uploadListing,
} from '../testing/listingFixtures';
import { startTestServer } from '../testing/startTestServer';
import { waitUntil } from '../testing/waitUntil';

const MEGABYTE = 1024 * 1024;
const PACK_MANIFEST = JSON.stringify({
  formatVersion: 1,
  title: 'Coins',
  license: 'MIT',
  entries: [{ path: 'coin.png' }],
});

let server, owner, stranger;
beforeAll(async () => {
  server = await startTestServer({ environment: { UPLOADS_PER_ACCOUNT_PER_HOUR: '1000' } });
  owner = await server.createUser();
  stranger = await server.createUser();
});
beforeEach(() => server.query('delete from listings'));
afterAll(() => server.stop());

const search = async (query = {}) =>
  (await server.anonymous.get('/assets').query(query).expect(200)).body;
const searchTitles = async (query) => (await search(query)).items.map(({ title }) => title);

async function readStoredState() {
  return {
    rows: await server.query('select id from listings'),
    files: await server.listStoredFiles('files'),
    incomingFiles: await server.listStoredFiles('incoming'),
  };
}

/** Sends the start of an upload that declares `declaredByteCount` bytes, and leaves it open. */
function startPartialUpload(declaredByteCount) {
  const upload = sendRequest(`${server.url}/assets`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': declaredByteCount,
    },
  });
  upload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="robot.glb"\r\n\r\n',
  );
  upload.write(createGlb(1024));
  return upload;
}

async function interruptUpload(upload) {
  upload.on('error', () => {}).destroy();
  await new Promise((resolve) => upload.once('close', resolve));
}

describe('uploads', () => {
  test('another account downloads the bytes of a free listing that it found by search', async () => {
    const file = createGlb(64);
    await createListing(owner, { file });
    const { items } = await search({ q: 'robot' });
    expect((await downloadFile(stranger.client, items[0])).body.equals(file)).toBe(true);
  });

  test('an upload needs an account', async () => {
    await uploadListing(server.anonymous).expect(401);
  });

  test('a price with a decimal comma is stored in cents of the default currency', async () => {
    expect(await createListing(owner, { price: '0,99' })).toMatchObject({
      priceCents: 99,
      currency: 'USD',
    });
  });

  test('invalid fields are named in the error', async () => {
    await uploadListing(owner.client, { title: 'ab', price: '0.5' }).expect(400, {
      code: 'invalidRequest',
      fields: { title: 'titleLength', price: 'priceTooLow' },
    });
  });

  test.each([
    ['text named .glb', 415, { file: Buffer.from('not a model') }],
    ['an empty file', 415, { file: Buffer.alloc(0) }],
    ['a truncated GLB', 415, { file: createGlb(64).subarray(0, 80) }],
    ['a ZIP without a manifest', 415, { file: createZip({ 'notes.txt': 'text' }) }],
    ['a pack without a listed entry', 415, { file: createZip({ 'pack.json': PACK_MANIFEST }) }],
    [
      'a pack with a ../ entry',
      415,
      { file: createZip({ 'pack.json': PACK_MANIFEST, 'coin.png': 'x', '../x.png': 'x' }) },
    ],
    ['a preview that is not an image', 415, { preview: Buffer.from('<svg/>') }],
    ['a short title', 400, { title: 'ab' }],
  ])('%s gives %i and stores nothing', async (_name, status, options) => {
    const stateBefore = await readStoredState();
    await uploadListing(owner.client, options).expect(status);
    expect(await readStoredState()).toEqual(stateBefore);
  });

  test('a file one byte over 100 MB gives 413 and stores nothing', async () => {
    const stateBefore = await readStoredState();
    await uploadListing(owner.client, { file: Buffer.alloc(100 * MEGABYTE + 1) }).expect(413);
    expect(await readStoredState()).toEqual(stateBefore);
  });

  test('a declared size over the limit is refused before the body arrives', async () => {
    const upload = startPartialUpload(200 * MEGABYTE);
    const [response] = await once(upload, 'response');
    await interruptUpload(upload);
    expect(response.statusCode).toBe(413);
  });

  test('an interrupted upload leaves no row and no file', async () => {
    const stateBefore = await readStoredState();
    const countIncomingFiles = async () => (await server.listStoredFiles('incoming')).length;
    const upload = startPartialUpload(MEGABYTE);
    await waitUntil(async () => (await countIncomingFiles()) === 1);
    await interruptUpload(upload);
    await waitUntil(async () => (await countIncomingFiles()) === 0);
    expect(await readStoredState()).toEqual(stateBefore);
  });

  test('parallel retries with one upload key make one listing and one file', async () => {
    const filesBefore = await server.listStoredFiles('files');
    const [first, second] = await Promise.all(
      [1, 2].map(() => createListing(owner, { uploadKey: 'retry-key' })),
    );
    expect(second.id).toBe(first.id);
    expect(await server.listStoredFiles('files')).toHaveLength(filesBefore.length + 1);
  });

  test.each([
    ['../../robot.glb', 'robot.glb'],
    ['Робот é.GLB', 'Робот é.glb'],
    ['robot.exe', 'robot.glb'],
  ])('the file name %s is stored as %s', async (fileName, expectedName) => {
    expect((await createListing(owner, { fileName })).fileName).toBe(expectedName);
  });

  test("a resource pack's listing has its entry paths and its own preview", async () => {
    const image = await createPng();
    const file = createZip({ 'pack.json': PACK_MANIFEST, 'coin.png': image, 'preview.png': image });
    expect(await createListing(owner, { file })).toMatchObject({
      fileType: 'pack',
      entryPaths: ['coin.png'],
      previewPath: expect.any(String),
    });
  });

  test('a preview is served as WebP within 768 pixels', async () => {
    const { previewPath } = await createListing(owner, { preview: await createPng(1536, 768) });
    const { body } = await server.anonymous.get(previewPath).expect('Content-Type', 'image/webp');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 768, height: 384 });
  });
});

describe('search', () => {
  test.each([
    ['Épée dorée', 'EPEE'],
    ['Epee doree', 'dorée épée'],
    ['Ёлка', 'елка'],
    ['Cœur', 'coeur'],
    ['السَّيف', 'سيف'],
    ["Knight's sword", "knight's sw"],
  ])('the title %s is found by %s', async (title, q) => {
    await createListing(owner, { title });
    await createListing(owner, { title: 'Unrelated' });
    expect(await searchTitles({ q })).toEqual([title]);
  });

  test.each(['%', "' & !", 'robot dragon'])('the query %s does not match Robot', async (q) => {
    await createListing(owner);
    expect(await searchTitles({ q })).toEqual([]);
  });

  test.each(['', 'co'])('a category selects only its listings for the query "%s"', async (q) => {
    await createListing(owner, { title: 'Cog' });
    await createListing(owner, { title: 'Coin', category: 'sprites', file: await createPng() });
    expect(await searchTitles({ q, category: 'sprites' })).toEqual(['Coin']);
  });

  test.each([
    ['newest', ['Third', 'Second', 'First']],
    ['price', ['Second', 'Third', 'First']],
    ['popular', ['Second', 'Third', 'First']],
  ])('pages sorted by %s list each listing once', async (sort, expectedTitles) => {
    await createListing(owner, { title: 'First', price: '2' });
    await downloadFile(stranger.client, await createListing(owner, { title: 'Second' }));
    await createListing(owner, { title: 'Third' });
    const firstPage = await search({ sort, limit: 2 });
    const lastPage = await search({ sort, limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...lastPage.items].map(({ title }) => title)).toEqual(
      expectedTitles,
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('drafts', () => {
  test.each(['', '/file', '/preview'])(
    "another account's draft gives 404 at /assets/:id%s",
    async (suffix) => {
      const { id } = await createListing(owner, { status: 'draft', preview: await createPng() });
      await stranger.client.get(`/assets/${id}${suffix}`).expect(404);
    },
  );

  test("a draft is in its owner's listings only", async () => {
    await createListing(owner, { status: 'draft' });
    expect((await owner.client.get('/me/assets')).body.items).toHaveLength(1);
    expect((await stranger.client.get('/me/assets')).body.items).toEqual([]);
  });

  test('a draft enters search when it is published', async () => {
    const { id } = await createListing(owner, { status: 'draft' });
    expect(await searchTitles()).toEqual([]);
    await owner.client.patch(`/assets/${id}`).send({ status: 'published' }).expect(200);
    expect(await searchTitles()).toEqual(['Robot']);
  });
});

describe('edits', () => {
  test('a listing is found by its edited title', async () => {
    const { id } = await createListing(owner);
    await owner.client.patch(`/assets/${id}`).send({ title: 'Dragon' }).expect(200);
    expect(await searchTitles({ q: 'dragon' })).toEqual(['Dragon']);
  });

  test('an edit keeps the fields that it omits', async () => {
    const listing = await createListing(owner, { description: 'Walks', licence: 'MIT' });
    await owner.client
      .patch(`/assets/${listing.id}`)
      .send({ price: '1,50' })
      .expect(200, { ...listing, priceCents: 150 });
  });

  test.each(['patch', 'delete'])('%s by another account gives 403', async (method) => {
    const { id } = await createListing(owner);
    await stranger.client[method](`/assets/${id}`)
      .send({ title: 'Dragon' })
      .expect(403, { code: 'notOwner' });
  });

  test('removing a listing without buyers deletes its row and files', async () => {
    const stateBefore = await readStoredState();
    const { id } = await createListing(owner, { preview: await createPng() });
    await owner.client.delete(`/assets/${id}`).expect(204);
    expect(await readStoredState()).toEqual(stateBefore);
  });

  test("a listing shows its owner's display name", async () => {
    await owner.client.patch('/me').send({ displayName: ' Ada  Studio ' }).expect(200);
    expect((await createListing(owner)).ownerName).toBe('Ada Studio');
  });

  test('an id that is not a UUID gives 404', async () => {
    await server.anonymous.get('/assets/robot').expect(404, { code: 'notFound' });
  });
});
