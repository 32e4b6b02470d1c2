import type { TcpListener, TcpSocket } from '@glowsmith/engine/connector/TcpListener';
import TcpSockets from 'react-native-tcp-socket';

export const deviceTcpListener: TcpListener = {
  listen: (port, onConnection) =>
    new Promise((resolve, reject) => {
      // `data` carries a Buffer, because no encoding is set.
      const server = TcpSockets.createServer((socket) => onConnection(socket as TcpSocket));
      server.on('error', reject);
      server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () =>
        resolve(() => void server.close()),
      );
    }),
};
