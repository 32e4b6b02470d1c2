import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Session } from '@glowsmith/engine/store/responses';

import {
  dropDatabase,
  ensureDatabase,
  generateTemporaryDatabaseUrl,
  getDatabaseName,
  getDevelopmentDatabaseUrl,
} from './databases';
import { MailInbox } from './MailInbox';
import { signIn } from './signIn';
import { startFakeProvider } from './startFakeProvider';
import { TEST_ACCOUNTS } from './testAccounts';

export interface DevelopmentServerOptions {
  /** 0 selects a free port. */
  port?: number;
  fakeProviderPort?: number;
  /** The default accepts connections from a phone on the same network. */
  host?: string;
  /** The origins of the browser previews that call the server. */
  corsOrigins?: string[];
  /** Uses a new database and storage directory, which `stop` deletes. */
  isTemporary?: boolean;
}

export interface DevelopmentServer {
  url: string;
  processId: number | undefined;
  databaseUrl: string;
  /** The endpoint of an OpenAI-compatible provider. It takes any model, and needs no key. */
  fakeProviderEndpoint: string;
  inbox: MailInbox;
  signIn(email: string): Promise<Session>;
  stop(): Promise<void>;
}

const RELAXED_LIMITS = {
  CODES_PER_EMAIL_PER_HOUR: '1000',
  CODES_PER_CLIENT_PER_HOUR: '1000',
  UPLOADS_PER_ACCOUNT_PER_HOUR: '1000',
};

/** Nest needs decorator metadata, which the loaders of the calling scripts do not emit. */
function forkServerProcess(environment: Record<string, string>): ChildProcess {
  return fork(fileURLToPath(new URL('serverProcess.ts', import.meta.url)), {
    cwd: fileURLToPath(new URL('../../server', import.meta.url)),
    execArgv: ['--import', '@swc-node/register/esm-register'],
    env: { ...process.env, ...environment },
  });
}

function waitForPort(serverProcess: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    serverProcess.once('message', (port) => resolve(Number(port)));
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
  });
}

/**
 * Starts the real server with its stand-ins: a mail inbox, a receipt verifier and an AI provider.
 * Rejects with a one-line message, and leaves nothing running, if PostgreSQL is unreachable.
 */
export async function startDevelopmentServer({
  port = 3000,
  fakeProviderPort = 3001,
  host = '0.0.0.0',
  corsOrigins = ['http://localhost:8081', 'http://127.0.0.1:8081'],
  isTemporary = false,
}: DevelopmentServerOptions = {}): Promise<DevelopmentServer> {
  const databaseUrl = isTemporary ? generateTemporaryDatabaseUrl() : getDevelopmentDatabaseUrl();
  const storageDirectory = join(tmpdir(), `${getDatabaseName(databaseUrl)}_storage`);
  await ensureDatabase(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at ${new URL(databaseUrl).host} is unreachable (${error.message || error.code}). Start it or set DATABASE_URL.`,
    );
  });

  const fakeProvider = await startFakeProvider(fakeProviderPort);
  const inbox = new MailInbox();
  const serverProcess = forkServerProcess({
    ...RELAXED_LIMITS,
    HOST: host,
    PORT: String(port),
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    JWT_SECRET: 'development-secret-that-protects-nothing',
    SMTP_URL: await inbox.start(),
    MAIL_FROM: 'Glowsmith <sign-in@glowsmith.test>',
    CORS_ORIGINS: corsOrigins.join(','),
    AI_ALLOWED_HOSTS: `${fakeProvider.host},${process.env.AI_ALLOWED_HOSTS ?? ''}`,
  });
  const exit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    if (serverProcess.connected) serverProcess.disconnect();
    await Promise.all([exit, inbox.stop(), fakeProvider.stop()]);
    if (!isTemporary) return;
    await dropDatabase(databaseUrl);
    await rm(storageDirectory, { recursive: true, force: true });
  }

  const listeningPort = await waitForPort(serverProcess).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  const url = `http://127.0.0.1:${listeningPort}`;
  return {
    url,
    processId: serverProcess.pid,
    databaseUrl,
    fakeProviderEndpoint: `http://${fakeProvider.host}/v1`,
    inbox,
    signIn: (email) => signIn(url, inbox, email),
    stop,
  };
}

/** For `npm run dev`: prints the addresses and each sign-in code, or one line and returns null. */
export async function startAndReportDevelopmentServer(
  options: DevelopmentServerOptions = {},
): Promise<DevelopmentServer | null> {
  try {
    const server = await startDevelopmentServer(options);
    const emails = Object.values(TEST_ACCOUNTS).map(({ email }) => email);
    console.log(`Server: ${server.url} (API reference at /docs)`);
    console.log(`Test accounts: ${emails.join(', ')}`);
    console.log(`Fake AI provider (OpenAI-compatible): ${server.fakeProviderEndpoint}`);
    server.inbox.on('mail', ({ recipient, code }) =>
      console.log(`Sign-in code for ${recipient}: ${code}`),
    );
    return server;
  } catch (error) {
    console.warn(`${(error as Error).message} The app runs without the store and the assistant.`);
    return null;
  }
}
