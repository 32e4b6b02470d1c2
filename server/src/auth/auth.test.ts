import { LANGUAGES } from '@glowsmith/engine/i18n/messages';
import { JwtService } from '@nestjs/jwt';
import request from 'supertest';

import { loadConfig } from '../shared/config/config';
import { generateEmail, JWT_SECRET, startTestServer } from '../testing/startTestServer';

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: { CORS_ORIGINS: 'https://studio.test/, https://other.test' },
  });
});
afterAll(() => server.stop());

const postCode = (body) => server.anonymous.post('/auth/code').send(body);
const verifyCode = (body) => server.anonymous.post('/auth/verify').send(body);
const getAccount = (token) => server.anonymous.get('/me').auth(token, { type: 'bearer' });
const countStatus = (responses, status) =>
  responses.filter((response) => response.status === status).length;
const repeatInParallel = (count, send) => Promise.all(Array.from({ length: count }, send));

async function requestCode(email = generateEmail()) {
  await postCode({ email }).expect(204);
  const code = await server.inbox.waitForCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

describe('sign-in codes', () => {
  test('the emailed code gives a token for GET /me', async () => {
    const { email, code } = await requestCode();
    const { body } = await verifyCode({ email, code }).expect(200);
    expect((await getAccount(body.token)).body.email).toBe(email);
  });

  test('case and surrounding spaces of an email select the same account', async () => {
    const user = await server.createUser('ada@glowsmith.test');
    await postCode({ email: '  ADA@Glowsmith.test ' }).expect(204);
    const code = await server.inbox.waitForCode(user.email);
    const { body } = await verifyCode({ email: 'Ada@glowsmith.TEST ', code });
    expect(body.account.id).toBe(user.id);
  });

  test('a malformed email is refused with the field named', async () => {
    await postCode({ email: 'ada' }).expect(400, {
      code: 'invalidRequest',
      fields: { email: 'emailFormat' },
    });
  });

  test('a wrong code gives 401', async () => {
    const { email, wrongCode } = await requestCode();
    await verifyCode({ email, code: wrongCode }).expect(401, { code: 'codeRejected' });
  });

  test('an expired code gives 401', async () => {
    const { email, code } = await requestCode();
    await server.query(
      `update sign_in_codes set expires_at = expires_at - interval '10 minutes' where email = $1`,
      [email],
    );
    await verifyCode({ email, code }).expect(401);
  });

  test('a code works once, also for parallel requests', async () => {
    const { email, code } = await requestCode();
    const responses = await repeatInParallel(4, () => verifyCode({ email, code }));
    expect(countStatus(responses, 200)).toBe(1);
  });

  test('five parallel wrong guesses invalidate the code', async () => {
    const { email, code, wrongCode } = await requestCode();
    await repeatInParallel(5, () => verifyCode({ email, code: wrongCode }));
    await verifyCode({ email, code }).expect(401);
  });

  test('of eight parallel code requests for one email, five are served', async () => {
    const email = generateEmail();
    const responses = await repeatInParallel(8, () => postCode({ email }));
    expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([5, 3]);
  });

  test('the request limit ends with its window', async () => {
    const email = generateEmail();
    await repeatInParallel(6, () => postCode({ email }));
    await server.query(`update rate_limits set expires_at = expires_at - interval '1 hour'`);
    await postCode({ email }).expect(204);
  });

  test('the database holds a hash, not the code', async () => {
    const { email } = await requestCode();
    const [row] = await server.query('select code_hash from sign_in_codes where email = $1', [
      email,
    ]);
    expect(row.code_hash).toMatch(/^[0-9a-f]{64}$/);
  });

  test('the email has a different subject in each language', async () => {
    const subjects = new Set();
    for (const language of LANGUAGES) {
      const email = generateEmail();
      await postCode({ email, language });
      const { subject, code } = await server.inbox.waitForMail(email);
      subjects.add(subject.replace(code, ''));
    }
    expect(subjects.size).toBe(6);
  });

  test('a code from one instance is accepted by another', async () => {
    const { email, code } = await requestCode();
    await request(await server.startInstance())
      .post('/auth/verify')
      .send({ email, code })
      .expect(200);
  });
});

describe('tokens', () => {
  test('a request without a token gives 401', async () => {
    await server.anonymous.get('/me').expect(401, { code: 'signInRequired' });
  });

  test('a token signed with another secret gives 401', async () => {
    const user = await server.createUser();
    await getAccount(new JwtService({ secret: 'another secret' }).sign({ sub: user.id })).expect(
      401,
    );
  });

  test('an expired token gives 401', async () => {
    const user = await server.createUser();
    await getAccount(
      new JwtService({ secret: JWT_SECRET }).sign({ sub: user.id }, { expiresIn: -1 }),
    ).expect(401);
  });

  test('the token of a deleted account gives 401', async () => {
    const user = await server.createUser();
    await user.client.delete('/me').expect(204);
    await getAccount(user.token).expect(401);
  });
});

describe('operation', () => {
  test.each(['DATABASE_URL', 'JWT_SECRET', 'SMTP_URL', 'MAIL_FROM', 'STORAGE_DIRECTORY'])(
    'a configuration without %s is refused',
    (name) => {
      expect(() => loadConfig({})).toThrow(name);
    },
  );

  test('the health check passes with a reachable database', async () => {
    await server.anonymous.get('/health').expect(200, { status: 'ok' });
  });

  test.each([
    ['https://studio.test', 'https://studio.test'],
    ['https://unlisted.test', undefined],
  ])('CORS answers the origin %s with %s', async (origin, expectedOrigin) => {
    const { headers } = await server.anonymous.get('/health').set('Origin', origin);
    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  });

  test('the OpenAPI document lists the search parameters', async () => {
    const { body } = await server.anonymous.get('/docs-json').expect(200);
    const names = body.paths['/assets'].get.parameters.map(({ name }) => name);
    expect(names.sort()).toEqual(['category', 'cursor', 'limit', 'q', 'sort']);
  });
});
