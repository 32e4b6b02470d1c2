import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import type { Language } from '@glowsmith/engine/i18n/messages';
import type { ProjectStore } from '@glowsmith/engine/project/ProjectStore';
import type { AssetContents } from '@glowsmith/engine/project/storage/projectDirectory';
import { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';
import type { Page } from '@playwright/test';

import {
  DOCUMENT_DIRECTORY,
  PREFERENCE_PREFIX,
  SERVER_URL_KEY,
} from '../../dev/browser/storageLayout';
import { writePreviewFiles } from './previewFiles';

const START_TIMEOUT_MILLISECONDS = 60_000;

export interface SeededProject {
  store: ProjectStore;
  assetContents?: AssetContents;
}

export interface AppOptions {
  language?: Language;
  theme?: 'dark' | 'light';
  /** Starts in the editor with this project open. */
  project?: SeededProject;
  tab?: 'scene' | 'logic' | 'interface' | 'files' | 'more';
  /** The first-run guide counts as finished unless this is set. */
  showsGuide?: boolean;
  /** Projects that are only listed on the home screen. */
  projects?: SeededProject[];
  /** Changes the seeded files before the app starts. `localIds` has `project` last. */
  editFiles?(fileSystem: MemoryFileSystem, localIds: string[]): Promise<void>;
  /** Further localStorage entries, with keys prefixed as in dev/browser/storageLayout.ts. */
  storage?: Record<string, string>;
}

export function getPreviewUrl(): string {
  return process.env.PREVIEW_URL ?? 'http://localhost:8081';
}

/** Starts the app as a fresh install that holds the given projects and settings. */
export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  const { language = 'system', theme = 'dark', project, tab = 'scene', projects = [] } = options;
  const fileSystem = new MemoryFileSystem();
  const library = new ProjectLibrary(fileSystem, DOCUMENT_DIRECTORY);
  const localIds = [];
  for (const { store, assetContents } of project ? [...projects, project] : projects)
    localIds.push(await library.createProject(store, assetContents));
  await options.editFiles?.(fileSystem, localIds);
  const editorLocation = project
    ? { localId: localIds.at(-1), tab, sceneId: project.store.getProject().mainSceneId }
    : null;

  // Metro would otherwise reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  // A blank page of the preview's origin gives access to its storage before the app runs.
  const blankUrl = `${getPreviewUrl()}/blank`;
  await page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(blankUrl);
  await writePreviewFiles(page, fileSystem);
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    [`${PREFERENCE_PREFIX}settings`]: JSON.stringify({ language, theme }),
    [`${PREFERENCE_PREFIX}editorLocation`]: JSON.stringify(editorLocation),
    [`${PREFERENCE_PREFIX}isGuideFinished`]: JSON.stringify(!options.showsGuide),
    ...options.storage,
  });
  await restartApp(page);
}

/** Rejects as soon as the bundle fails to build or throws, and otherwise never settles. */
function detectStartFailure(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.once('pageerror', reject);
    page.on('response', async (response) => {
      if (!response.url().includes('.bundle?') || response.ok()) return;
      // Chromium discards the body of a script that it refuses, so it is requested again.
      const details = await (await fetch(response.url())).text();
      reject(new Error(`Metro failed to build the preview: ${details.slice(0, 800)}`));
    });
  });
}

/** Ends the app as the system would, and starts it again. */
export async function restartApp(page: Page): Promise<void> {
  const timeout = START_TIMEOUT_MILLISECONDS;
  await Promise.race([
    detectStartFailure(page),
    page
      .goto(getPreviewUrl(), { timeout })
      .then(() => page.getByRole('button').first().waitFor({ timeout })),
  ]);
}

/** Returns the visible button whose label is exactly `name`. */
export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).tap();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).tap();
}

/** From the English home screen. `choices` are option labels, such as '3D', 'C#' or a template's title. */
export async function createProjectByTouch(
  page: Page,
  name: string,
  choices: string[] = [],
): Promise<void> {
  await tapButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Project name' }).fill(name);
  for (const choice of choices) await page.getByRole('radio', { name: choice, exact: true }).tap();
  await tapButton(page, 'Create project');
  await page.getByRole('tablist').waitFor();
}

/** Taps the English number field labelled `label`, and enters `text` for the keypad. */
export async function enterNumber(page: Page, label: string, text: string): Promise<void> {
  await tapButton(page, label);
  await page.getByRole('dialog', { name: label }).getByRole('textbox').fill(text);
  await page.getByRole('dialog', { name: label }).getByRole('button', { name: 'Done' }).tap();
}

/** Airplane mode. The app's own files stay readable, as they do on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(
    (url) => url.origin !== getPreviewUrl() && url.protocol.startsWith('http'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    dispatchEvent(new Event('offline'));
  });
}

/** Points the app at a test's own server. Call it before `openApp`. */
export async function setServerUrl(page: Page, serverUrl: string): Promise<void> {
  await page.addInitScript(
    ([key, url]) => {
      if (window === top) localStorage.setItem(key, url);
    },
    [SERVER_URL_KEY, serverUrl],
  );
}

/** Answers the file picker that `openPicker` opens. */
export async function pickFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: { name: string; bytes: Uint8Array }[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}
