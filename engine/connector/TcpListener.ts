/** The part of a socket that Node's `net` and react-native-tcp-socket share. */
export interface TcpSocket {
  on(event: 'data', listener: (chunk: Uint8Array) => void): unknown;
  on(event: 'close' | 'error', listener: () => void): unknown;
  end(bytes: Uint8Array): unknown;
  destroy(): unknown;
}

export interface TcpListener {
  /** Resolves to the function that stops listening. Rejects if the port cannot be opened. */
  listen(port: number, onConnection: (socket: TcpSocket) => void): Promise<() => void>;
}
