import { CONNECTOR_PORT } from '@glowsmith/engine/connector/clientConfiguration';
import type { StopReason } from '@glowsmith/engine/connector/Connector';
import { Connector } from '@glowsmith/engine/connector/Connector';
import type { ConnectorProject } from '@glowsmith/engine/connector/createMcpTools';
import { createMcpTools } from '@glowsmith/engine/connector/createMcpTools';
import { Pairing } from '@glowsmith/engine/connector/Pairing';
import { AppError } from '@glowsmith/engine/errors/AppError';

import type { DeviceServices } from '../DeviceServices';

export interface ConnectorStatus {
  origin: string;
  code: string;
  /** Null until a client has paired. */
  token: string | null;
}

export interface ConnectorCallbacks {
  findOpenProject(): Promise<ConnectorProject | null>;
  onStatusChange(status: ConnectorStatus): void;
  onStop(reason: StopReason): void;
}

/** Listens with a new pairing code, and keeps the screen awake until the connector stops. */
export async function startConnector(
  { network, cryptography, tcpListener, screen }: DeviceServices,
  callbacks: ConnectorCallbacks,
): Promise<Connector> {
  const address = await network.getLocalAddress();
  if (!address) throw new AppError('connector.noNetwork');
  const origin = `http://${address}:${CONNECTOR_PORT}`;
  const pairing = new Pairing((byteCount) => cryptography.getRandomBytes(byteCount));
  const reportStatus = (): void =>
    callbacks.onStatusChange({ origin, code: pairing.code, token: pairing.token });
  const allowSleep = screen.keepAwake();
  const connector = new Connector({
    origin,
    pairing,
    tools: createMcpTools(callbacks.findOpenProject),
    onPair: reportStatus,
    onStop(reason) {
      allowSleep();
      callbacks.onStop(reason);
    },
  });
  try {
    await connector.start(tcpListener, CONNECTOR_PORT);
  } catch (cause) {
    allowSleep();
    throw new AppError('connector.portUnavailable', { port: CONNECTOR_PORT }, { cause });
  }
  reportStatus();
  return connector;
}
