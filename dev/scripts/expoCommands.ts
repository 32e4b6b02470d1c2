import type { ChildProcess } from 'node:child_process';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

// npm runs every script from the repository's root.
const EXPO_CLI_PATH = path.resolve('node_modules/expo/bin/cli');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // One bundle, as on a phone: a dynamic import then needs no network.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_BUNDLE_SPLITTING: '1',
};

/** Writes the page archives, and copies CanvasKit to dev/public. */
export function buildPreviewAssets(): void {
  execSync('npm run -s build:pages', { stdio: 'inherit' });
  execSync('npx setup-skia-web public', { cwd: 'dev' });
}

export function spawnExpo(projectDirectory: string, expoArguments: string[]): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

/** Rejects unless the command exits with code 0. */
export async function runExpo(projectDirectory: string, expoArguments: string[]): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectDirectory, expoArguments), 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}`);
}
