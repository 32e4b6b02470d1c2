import type { Socket } from 'node:net';
import { createServer } from 'node:net';

import { CONNECTOR_PORT } from '@glowsmith/engine/connector/clientConfiguration';
import type { WebSocket } from 'ws';
import { WebSocketServer } from 'ws';

import type { RelayMessage } from './relayProtocol';
import { TCP_RELAY_PORT } from './relayProtocol';

function relayConnections(page: WebSocket): void {
  const sockets = new Map<number, Socket>();
  const sendMessage = (message: RelayMessage): void => page.send(JSON.stringify(message));
  let nextId = 0;
  const server = createServer((socket) => {
    const id = nextId++;
    sockets.set(id, socket);
    sendMessage({ type: 'open', id });
    socket.on('data', (chunk) =>
      sendMessage({ type: 'data', id, bytes: chunk.toString('base64') }),
    );
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(id) && sendMessage({ type: 'close', id }));
  });
  server.on('error', () => page.close());
  server.listen(CONNECTOR_PORT, '127.0.0.1', () => sendMessage({ type: 'listening' }));
  page.on('message', (data) => {
    const message: RelayMessage = JSON.parse(String(data));
    if (message.type === 'end') sockets.get(message.id)?.end(Buffer.from(message.bytes, 'base64'));
    if (message.type === 'close') sockets.get(message.id)?.destroy();
  });
  page.on('close', () => {
    server.close();
    for (const socket of sockets.values()) socket.end();
  });
}

/**
 * A browser cannot listen on a port, so this listens on loopback for the preview at
 * `previewOrigins`, while the preview is connected. Returns the function that stops it.
 */
export function startTcpRelay(
  previewOrigins: readonly string[],
  port = TCP_RELAY_PORT,
): () => void {
  const relay = new WebSocketServer({
    host: '127.0.0.1',
    port,
    verifyClient: ({ origin }: { origin: string }) => previewOrigins.includes(origin),
  });
  relay.on('connection', relayConnections);
  relay.on('error', (error) =>
    console.warn(`The remote connector is unavailable in the preview: ${error.message}`),
  );
  return () => {
    for (const page of relay.clients) page.terminate();
    relay.close();
  };
}
