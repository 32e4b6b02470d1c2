import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const GIT_TOKEN = 'test-token';

const GIT_ENVIRONMENT = {
  PATH: process.env.PATH,
  GIT_CONFIG_GLOBAL: '/dev/null',
  GIT_CONFIG_NOSYSTEM: '1',
};

/** Runs the real `git` in `directory`, and returns its trimmed output. */
export function runGit(directory, ...parameters) {
  const identity = ['-c', 'user.name=Teammate', '-c', 'user.email=teammate@example.com'];
  return execFileSync('git', [...identity, ...parameters], {
    cwd: directory,
    env: GIT_ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
}

function runHttpBackend(rootDirectory, request, response) {
  const [path, query = ''] = request.url.split('?');
  const backend = spawn('git', ['http-backend'], {
    env: {
      ...GIT_ENVIRONMENT,
      GIT_PROJECT_ROOT: rootDirectory,
      GIT_HTTP_EXPORT_ALL: '1',
      REMOTE_USER: 'creator',
      PATH_INFO: path,
      QUERY_STRING: query,
      REQUEST_METHOD: request.method,
      CONTENT_TYPE: request.headers['content-type'] ?? '',
    },
  });
  request.pipe(backend.stdin).on('error', () => request.resume());
  const chunks = [];
  backend.stdout.on('data', (chunk) => chunks.push(chunk));
  backend.on('close', () => {
    const output = Buffer.concat(chunks);
    const headerEnd = output.indexOf('\r\n\r\n');
    const { Status = '200', ...headers } = Object.fromEntries(
      output
        .subarray(0, headerEnd)
        .toString()
        .split('\r\n')
        .map((line) => line.split(': ')),
    );
    response.writeHead(parseInt(Status), headers).end(output.subarray(headerEnd + 4));
  });
}

/** Serves bare repositories with `git http-backend` on loopback. Anyone reads, and a push needs GIT_TOKEN. */
export async function startGitServer() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'glowsmith-git-'));
  const receivedTokens = [];
  const server = createServer((request, response) => {
    // The browser preview reaches this server from another origin.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'authorization, content-type');
    const credentials = Buffer.from(
      request.headers.authorization?.slice('Basic '.length) ?? '',
      'base64',
    ).toString();
    const token = credentials.split(':')[1];
    if (token) receivedTokens.push(token);
    if (request.method === 'OPTIONS') response.end();
    else if (request.url.includes('git-receive-pack') && token !== GIT_TOKEN)
      response.writeHead(401).end();
    else runHttpBackend(rootDirectory, request, response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;

  let repositoryCount = 0;
  return {
    origin,
    receivedTokens,
    createRepository() {
      const name = `game${++repositoryCount}.git`;
      runGit(rootDirectory, 'init', '--bare', '--initial-branch=main', name);
      return { url: `${origin}/${name}`, directory: join(rootDirectory, name) };
    },
    /** Clones with the real `git`, and returns the working directory. */
    createCheckout(repository) {
      const directory = mkdtempSync(join(rootDirectory, 'checkout-'));
      runGit(directory, 'clone', repository.directory, '.');
      return directory;
    },
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
      rmSync(rootDirectory, { recursive: true });
    },
  };
}
