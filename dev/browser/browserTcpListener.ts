import type { TcpListener, TcpSocket } from '@glowsmith/engine/connector/TcpListener';
import { fromByteArray, toByteArray } from 'base64-js';
import { EventEmitter } from 'eventemitter3';

import type { RelayMessage } from '../tcpRelay/relayProtocol';
import { TCP_RELAY_PORT, TCP_RELAY_PORT_KEY } from '../tcpRelay/relayProtocol';

/** Listens through the relay that `npm run dev` starts, which opens the connector's port. */
export const browserTcpListener: TcpListener = {
  listen: (_port, onConnection) =>
    new Promise((resolve, reject) => {
      const relayPort = localStorage.getItem(TCP_RELAY_PORT_KEY) ?? TCP_RELAY_PORT;
      const relay = new WebSocket(`ws://127.0.0.1:${relayPort}`);
      const emitters = new Map<number, EventEmitter>();
      const sendMessage = (message: RelayMessage): void =>
        void (relay.readyState === WebSocket.OPEN && relay.send(JSON.stringify(message)));

      function createSocket(id: number): TcpSocket {
        const emitter = new EventEmitter();
        emitters.set(id, emitter);
        return Object.assign(emitter, {
          end: (bytes: Uint8Array) => sendMessage({ type: 'end', id, bytes: fromByteArray(bytes) }),
          destroy: () => sendMessage({ type: 'close', id }),
        });
      }

      relay.onclose = () =>
        reject(new Error(`The TCP relay on port ${relayPort} is not listening`));
      relay.onmessage = ({ data }) => {
        const message: RelayMessage = JSON.parse(data);
        if (message.type === 'listening') resolve(() => relay.close());
        if (message.type === 'open') onConnection(createSocket(message.id));
        if (message.type === 'data')
          emitters.get(message.id)?.emit('data', toByteArray(message.bytes));
        if (message.type === 'close') emitters.get(message.id)?.emit('close');
      };
    }),
};
