import { METRO_PORT, SERVER_PORT } from '../ports';
import { startAndReportDevelopmentServer } from '../server/startDevelopmentServer';
import { buildPreviewAssets, spawnExpo } from './expoCommands';

async function startDevelopment(): Promise<void> {
  buildPreviewAssets();
  const metro = spawnExpo('dev', ['start', '--port', String(METRO_PORT)]);
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  await startAndReportDevelopmentServer({ port: SERVER_PORT });
  console.log(`Preview: http://localhost:${METRO_PORT}`);
}

startDevelopment();
