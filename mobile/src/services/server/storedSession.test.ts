import { createMemoryStore } from '../testing/createMemoryStore';
import { readSession, writeSession } from './storedSession';

test.each([
  [60, true],
  [-60, false],
])('a token that expires in %i seconds is a session: %s', async (seconds, isSignedIn) => {
  const secureStore = createMemoryStore();
  const payload = Buffer.from(JSON.stringify({ exp: Date.now() / 1000 + seconds })).toString(
    'base64url',
  );
  await writeSession(secureStore, {
    token: `header.${payload}.signature`,
    account: { id: 'id', email: 'a@example.com', displayName: '' },
  });
  expect((await readSession(secureStore)) !== null).toBe(isSignedIn);
});
