import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createTranslator } from '@glowsmith/engine/i18n/createTranslator';
import type { Language } from '@glowsmith/engine/i18n/messages';
import type { Browser, Page } from '@playwright/test';
import { chromium } from '@playwright/test';

import { openApp } from '../support/app';
import { CHROMIUM_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../support/chromium';
import { collectPageErrors } from '../support/fixtures';
import startPreviewServer from '../support/previewServer';
import { applyTextScale } from './applyTextScale';
import { findLayoutFaults } from './findLayoutFaults';
import type { Scenario } from './Scenario';

const USAGE =
  'Usage: npm run screenshots -- <output_directory> [filter]... [--size 390x844]... [--theme dark|light] [--language en] [--text-scale 1] [--scale 1]';
const SETTLE_MILLISECONDS = 250;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: ['390x844'] },
    theme: { type: 'string', default: 'dark' },
    language: { type: 'string', default: 'en' },
    'text-scale': { type: 'string', default: '1' },
    scale: { type: 'string', default: '1' },
  },
});
const [outputArgument, ...filters] = positionals;
if (!outputArgument) throw new Error(USAGE);
const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', outputArgument);
const language = options.language as Language;
const theme = options.theme as 'dark' | 'light';
const textScale = Number(options['text-scale']);

/** `filter` is `<file>` or `<file>/<function>`; each part matches as a prefix. */
async function listScenarios(filter: string): Promise<[string, Scenario][]> {
  const [filePrefix, functionPrefix = ''] = filter.split('/');
  const fileNames = await readdir(new URL('scenarios', import.meta.url));
  const scenarios = [];
  for (const fileName of fileNames.filter((name) => name.startsWith(filePrefix))) {
    const exportedEntries = Object.entries(await import(`./scenarios/${fileName}`));
    for (const [name, scenario] of exportedEntries)
      if (name.startsWith(functionPrefix))
        scenarios.push([`${path.parse(fileName).name}/${name}`, scenario]);
  }
  if (scenarios.length === 0) throw new Error(`No scenario matches "${filter}"`);
  return scenarios;
}

/** Waits for layout events, the renders that they cause, and the next paint of the canvases. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 700 })),
  );
}

/** Returns the errors that the scenario threw or the page reported. */
async function runScenario(browser: Browser, name: string, scenario: Scenario): Promise<string[]> {
  const viewports = options.size
    .map((size) => size.split('x').map(Number))
    .map(([width, height]) => ({ width, height }));
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    viewport: viewports[0],
    deviceScaleFactor: Number(options.scale),
  });
  page.setDefaultTimeout(8000);
  const errors = collectPageErrors(page);

  async function capture(captureName: string): Promise<void> {
    const scenarioViewport = page.viewportSize();
    for (const [index, viewport] of [scenarioViewport, ...viewports.slice(1)].entries()) {
      if (index > 0) await page.setViewportSize(viewport);
      await waitUntilSettled(page);
      if (textScale !== 1) {
        await applyTextScale(page, textScale);
        await waitUntilSettled(page);
      }
      const filePath = path.join(
        outputDirectory,
        `${captureName}-${viewport.width}x${viewport.height}-${theme}-${language}.png`,
      );
      await page.screenshot({ path: filePath });
      console.log(filePath);
      for (const fault of await findLayoutFaults(page)) console.log(`  ${fault}`);
    }
    await page.setViewportSize(scenarioViewport);
    if (viewports.length > 1) await waitUntilSettled(page);
  }

  try {
    await scenario({
      page,
      capture,
      openApp: (appOptions) => openApp(page, { language, theme, ...appOptions }),
      getTranslator: (messages) => createTranslator(messages, language),
    });
  } catch (error) {
    errors.push(String(error));
    await capture(`failed-${name.replace('/', '-')}`);
  }
  await page.close();
  return errors;
}

const scenarios = (
  await Promise.all((filters.length > 0 ? filters : ['']).map(listScenarios))
).flat();
const stopPreviewServer = await startPreviewServer();
const browser = await chromium.launch(CHROMIUM_OPTIONS);
try {
  for (const [name, scenario] of scenarios) {
    for (const error of new Set(await runScenario(browser, name, scenario))) {
      console.error(`${name}: ${error.slice(0, 1000)}`);
      process.exitCode = 1;
    }
  }
} finally {
  await browser.close();
  await stopPreviewServer();
}
