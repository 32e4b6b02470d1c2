export const TCP_RELAY_PORT = 8766;
/** A localStorage key. A test stores the port of its own relay there. */
export const TCP_RELAY_PORT_KEY = 'tcpRelayPort';

/** `id` names a TCP connection, and `bytes` is base64. */
export type RelayMessage =
  | { type: 'listening' }
  | { type: 'open' | 'close'; id: number }
  | { type: 'data' | 'end'; id: number; bytes: string };
