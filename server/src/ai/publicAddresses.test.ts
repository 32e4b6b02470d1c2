import { promisify } from 'node:util';

import { createPublicLookup, isPublicAddress } from './publicAddresses';

// These tests classify strings. None of them opens a socket.
const PUBLIC_ADDRESS = { address: '11.0.0.1', family: 4 };
const LOOPBACK_ADDRESS = { address: '127.0.0.1', family: 4 };

function lookUpAddresses(addresses) {
  return promisify(createPublicLookup(async () => addresses))('provider.test', { all: true });
}

test.each([
  '0.0.0.0',
  '127.0.0.1',
  '10.0.0.1',
  '172.16.0.1',
  '192.168.0.1',
  '169.254.0.1',
  '100.64.0.1',
  '224.0.0.1',
  '::',
  '::1',
  '::7f00:1',
  '::ffff:127.0.0.1',
  'fe80::1',
  'fc00::1',
  '64:ff9b::7f00:1',
  '2002:7f00:1::',
])('%s is not public', (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(['11.0.0.1', '172.32.0.1', '2600::1'])('%s is public', (address) => {
  expect(isPublicAddress(address)).toBe(true);
});

test('the lookup returns the public addresses that it checked', async () => {
  expect(await lookUpAddresses([PUBLIC_ADDRESS])).toEqual([PUBLIC_ADDRESS]);
});

test('the lookup fails if one of several addresses is not public', async () => {
  await expect(lookUpAddresses([PUBLIC_ADDRESS, LOOPBACK_ADDRESS])).rejects.toThrow(
    'endpointNotAllowed',
  );
});
