import { ConsoleLogger } from '@nestjs/common';

import { loadConfig } from './shared/config/config';
import { startServer } from './startServer';

const logger = new ConsoleLogger({ json: true });

try {
  const app = await startServer({ config: loadConfig(process.env), logger });
  app.enableShutdownHooks();
} catch (error) {
  logger.fatal(`The server did not start: ${String(error)}`);
  process.exit(1);
}
