import { createFakeReceipt } from '../../../dev/server/fakeReceipts';
import { createListing, downloadFile } from '../testing/listingFixtures';
import { startTestServer } from '../testing/startTestServer';

let server, seller, buyer, stranger, listing;
beforeAll(async () => {
  server = await startTestServer();
  [seller, buyer, stranger] = await Promise.all([1, 2, 3].map(() => server.createUser()));
});
beforeEach(async () => {
  await server.query('delete from listings');
  listing = await createListing(seller, { price: '1.99' });
});
afterAll(() => server.stop());

function purchaseListing(client, { id }, receipt = createFakeReceipt(id)) {
  return client.post(`/assets/${id}/purchase`).send({ receipt });
}

test('a paid file gives 403 until a purchase exists', async () => {
  await downloadFile(buyer.client, listing).expect(403);
  await purchaseListing(buyer.client, listing).expect(200);
  await downloadFile(buyer.client, listing).expect(200);
});

test("one account's purchase does not open the file to another", async () => {
  await purchaseListing(buyer.client, listing).expect(200);
  await downloadFile(stranger.client, listing).expect(403);
});

test('the owner downloads a paid file without a purchase', async () => {
  await downloadFile(seller.client, listing).expect(200);
});

test('a free listing is purchased without a body', async () => {
  const { id } = await createListing(seller);
  await buyer.client.post(`/assets/${id}/purchase`).expect(200);
});

test('a paid listing is refused without a receipt', async () => {
  await buyer.client
    .post(`/assets/${listing.id}/purchase`)
    .expect(402, { code: 'receiptRejected' });
});

test('a receipt that the verifier rejects gives 402', async () => {
  await purchaseListing(buyer.client, listing, 'not a receipt').expect(402);
});

test('a receipt for another listing gives 402', async () => {
  const otherListing = await createListing(seller, { price: '0.99' });
  await purchaseListing(buyer.client, listing, createFakeReceipt(otherListing.id)).expect(402);
});

test('a receipt that two accounts send in parallel counts once', async () => {
  const receipt = createFakeReceipt(listing.id);
  const responses = await Promise.all(
    [buyer, stranger].map(({ client }) => purchaseListing(client, listing, receipt)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a receipt stays used after its account is deleted', async () => {
  const receipt = createFakeReceipt(listing.id);
  const formerBuyer = await server.createUser();
  await purchaseListing(formerBuyer.client, listing, receipt).expect(200);
  await formerBuyer.client.delete('/me').expect(204);
  await purchaseListing(stranger.client, listing, receipt).expect(409, {
    code: 'receiptAlreadyUsed',
  });
});

test('a retried purchase returns the first record', async () => {
  const receipt = createFakeReceipt(listing.id);
  const { body } = await purchaseListing(buyer.client, listing, receipt);
  await purchaseListing(buyer.client, listing, receipt).expect(200, body);
});

test('a server without a verifier refuses a paid purchase', async () => {
  const client = buyer.createClient(await server.startInstance({ receiptVerifier: undefined }));
  await purchaseListing(client, listing).expect(501, { code: 'purchasesUnavailable' });
});

test('only buyers keep access to a removed listing', async () => {
  await purchaseListing(buyer.client, listing).expect(200);
  await seller.client.delete(`/assets/${listing.id}`).expect(204);
  await downloadFile(buyer.client, listing).expect(200);
  await stranger.client.get(`/assets/${listing.id}`).expect(404);
});

test("a buyer keeps access after the seller's account is deleted", async () => {
  const formerSeller = await server.createUser();
  const formerListing = await createListing(formerSeller, { price: '5' });
  await purchaseListing(buyer.client, formerListing).expect(200);
  await formerSeller.client.delete('/me').expect(204);
  await downloadFile(buyer.client, formerListing).expect(200);
});

test("an account's purchases are paged from the newest", async () => {
  const laterListing = await createListing(seller);
  await purchaseListing(buyer.client, listing);
  await purchaseListing(buyer.client, laterListing);
  const { body: firstPage } = await buyer.client.get('/me/purchases?limit=1');
  const { body: lastPage } = await buyer.client.get(`/me/purchases?cursor=${firstPage.nextCursor}`);
  const purchasedIds = [...firstPage.items, ...lastPage.items].map(
    (purchase) => purchase.listing.id,
  );
  expect(purchasedIds).toEqual([laterListing.id, listing.id]);
});

test('the download count counts each account once, and not the owner', async () => {
  const freeListing = await createListing(seller);
  await Promise.all(
    [buyer, buyer, stranger, seller].map(({ client }) =>
      downloadFile(client, freeListing).expect(200),
    ),
  );
  expect((await seller.client.get(`/assets/${freeListing.id}`)).body.downloadCount).toBe(2);
});
