import { parseArgs } from 'node:util';

import { METRO_PORT, SERVER_PORT } from '../ports';
import { startAndReportDevelopmentServer } from '../server/startDevelopmentServer';
import { startTcpRelay } from '../tcpRelay/startTcpRelay';
import { buildPreviewAssets, spawnExpo } from './expoCommands';

// Usage: npm run dev [-- --phone]

async function startDevelopment(): Promise<void> {
  const { phone: isForPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  buildPreviewAssets();
  const metro = spawnExpo(isForPhone ? 'dev/phone' : 'dev', [
    'start',
    '--port',
    String(METRO_PORT),
  ]);
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => metro.kill());
  if (!isForPhone)
    startTcpRelay([`http://localhost:${METRO_PORT}`, `http://127.0.0.1:${METRO_PORT}`]);
  await startAndReportDevelopmentServer({ port: SERVER_PORT });
  console.log(
    isForPhone
      ? `Open Glowsmith Dev on the phone, and connect to port ${METRO_PORT} of this computer.`
      : `Preview: http://localhost:${METRO_PORT}`,
  );
}

startDevelopment();
