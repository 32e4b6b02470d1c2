// The development entry point of the server. `startDevelopmentServer` runs it as a child process.
import type { AddressInfo } from 'node:net';

import { loadConfig } from '@glowsmith/server/src/shared/config/config';
import { startServer } from '@glowsmith/server/src/startServer';
import { ConsoleLogger } from '@nestjs/common';

import { fakeReceiptVerifier } from './fakeReceipts';
import { seedStore } from './seedStore';

const app = await startServer({
  config: loadConfig(process.env),
  logger: new ConsoleLogger({ prefix: 'Server', logLevels: ['warn', 'error', 'fatal'] }),
  receiptVerifier: fakeReceiptVerifier,
});
await seedStore(app);

// The channel also closes when the parent is killed, so this process never outlives it.
process.once('disconnect', () => {
  app.getHttpServer().closeAllConnections();
  void app.close();
});
process.send?.((app.getHttpServer().address() as AddressInfo).port);
