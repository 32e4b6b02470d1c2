import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's own JavaScript runs, against a mock of its native module.
const nativeSockets = {
  listen: jest.fn(),
  close: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  resume: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeSockets;
const { deviceTcpListener } = jest.requireActual('./deviceTcpListener');

const ADDRESSES = { localAddress: '0.0.0.0', localPort: 8765, localFamily: 'IPv4' };

function emitServerEvent(name, fields) {
  DeviceEventEmitter.emit(name, { id: nativeSockets.listen.mock.lastCall[0], ...fields });
}

test('a connection delivers its data as bytes', async () => {
  const chunks = [];
  const listening = deviceTcpListener.listen(8765, (socket) =>
    socket.on('data', (chunk) => chunks.push([...chunk])),
  );
  emitServerEvent('listening', { connection: ADDRESSES });
  await listening;
  emitServerEvent('connection', { info: { id: 5000, connection: ADDRESSES } });
  DeviceEventEmitter.emit('data', { id: 5000, data: 'AQID' });
  expect(chunks).toEqual([[1, 2, 3]]);
});

test('a port that is in use rejects', async () => {
  const listening = deviceTcpListener.listen(8765, () => undefined);
  emitServerEvent('error', { error: 'bind failed: EADDRINUSE' });
  await expect(listening).rejects.toThrow('EADDRINUSE');
});
