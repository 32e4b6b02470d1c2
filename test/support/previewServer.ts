import { once } from 'node:events';
import { createReadStream, existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPreviewAssets, runExpo } from '../../dev/scripts/expoCommands';

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

/**
 * Serves a production build of the preview and sets PREVIEW_URL, unless PREVIEW_URL already names a
 * running one. Resolves to the function that stops the server.
 */
export default async function startPreviewServer(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) return async () => undefined;

  const directory = await mkdtemp(path.join(tmpdir(), 'glowsmith-preview-'));
  buildPreviewAssets();
  await runExpo('dev', ['export', '--platform', 'web', '--no-minify', '--output-dir', directory]);

  const server = createServer((request, response) => {
    const urlPath = path.posix.normalize(decodeURIComponent(request.url.split('?')[0]));
    const filePath = path.join(directory, urlPath.endsWith('/') ? 'index.html' : urlPath);
    if (!existsSync(filePath)) return response.writeHead(404).end();
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.closeAllConnections();
    server.close();
    await rm(directory, { recursive: true });
  };
}
