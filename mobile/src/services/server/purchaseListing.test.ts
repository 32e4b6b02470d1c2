import { AppError } from '@glowsmith/engine/errors/AppError';

import { createMemoryStore } from '../testing/createMemoryStore';
import { purchaseListing } from './purchaseListing';

function createClient({ acceptsPurchases = true } = {}) {
  return { request: async () => ({ acceptsPurchases }), send: jest.fn() };
}

function createServices() {
  return { secureStore: createMemoryStore(), billing: { buy: jest.fn(async () => 'receipt') } };
}

test('a build without billing reports that purchases are unavailable', async () => {
  await expect(purchaseListing(createClient(), { billing: null }, 'id')).rejects.toThrow(
    'server.purchasesUnavailable',
  );
});

test('nothing is paid to a server that accepts no purchases', async () => {
  const services = createServices();
  await expect(
    purchaseListing(createClient({ acceptsPurchases: false }), services, 'id'),
  ).rejects.toThrow('server.purchasesUnavailable');
  expect(services.billing.buy).not.toHaveBeenCalled();
});

test('a retry after a lost connection sends the first receipt instead of paying again', async () => {
  const [client, services] = [createClient(), createServices()];
  client.send.mockRejectedValueOnce(new AppError('server.offline'));
  await expect(purchaseListing(client, services, 'id')).rejects.toThrow('server.offline');
  await purchaseListing(client, services, 'id');
  expect([services.billing.buy.mock.calls.length, client.send.mock.calls.length]).toEqual([1, 2]);
});
