import { execSync } from 'node:child_process';

function findChromiumPath(): string {
  try {
    return execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
      { encoding: 'utf8' },
    ).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

export const CHROMIUM_OPTIONS = { executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath() };

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  reducedMotion: 'reduce',
} as const;
