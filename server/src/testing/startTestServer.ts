import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspect } from 'node:util';

import request from 'supertest';

import {
  dropDatabase,
  ensureDatabase,
  generateTemporaryDatabaseUrl,
  queryDatabase,
} from '../../../dev/server/databases';
import { fakeReceiptVerifier } from '../../../dev/server/fakeReceipts';
import { MailInbox } from '../../../dev/server/MailInbox';
import { signIn } from '../../../dev/server/signIn';
import { loadConfig } from '../shared/config/config';
import { startServer } from '../startServer';

export const JWT_SECRET = 'a-secret-of-more-than-thirty-two-characters';

export function generateEmail() {
  return `${randomUUID()}@glowsmith.test`;
}

/** Starts the server in this process, with its own database, storage directory and inbox. */
export async function startTestServer({ environment = {}, ...dependencies } = {}) {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'glowsmith-test-'));
  const inbox = new MailInbox();
  const baseEnvironment = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    JWT_SECRET,
    SMTP_URL: await inbox.start(),
    MAIL_FROM: 'sign-in@glowsmith.test',
    CODES_PER_CLIENT_PER_HOUR: '1000',
    ...environment,
  };
  const logLines = [];
  const recordLog = (...values) => logLines.push(inspect(values, { depth: null }));
  const logger = { log: recordLog, warn: recordLog, error: recordLog };
  const apps = [];

  /** Starts an instance on the shared database and storage directory, and returns its URL. */
  async function startInstance({ environment: overrides = {}, ...options } = {}) {
    const config = loadConfig({ ...baseEnvironment, ...overrides });
    const app = await startServer({
      config,
      logger,
      receiptVerifier: fakeReceiptVerifier,
      ...options,
    });
    apps.push(app);
    return app.getUrl();
  }

  const url = await startInstance(dependencies);
  return {
    url,
    inbox,
    logLines,
    startInstance,
    anonymous: request(url),
    query: (text, values) => queryDatabase(databaseUrl, text, values),
    listStoredFiles: async (directory) => (await readdir(join(storageDirectory, directory))).sort(),

    /** Signs in. `client` sends the account's token with every request. */
    async createUser(email = generateEmail()) {
      const { token, account } = await signIn(url, inbox, email);
      const createClient = (instanceUrl) =>
        request.agent(instanceUrl).auth(token, { type: 'bearer' });
      return { ...account, token, client: createClient(url), createClient };
    },

    async stop() {
      await Promise.all([...apps.map((app) => app.close()), inbox.stop()]);
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true });
    },
  };
}
