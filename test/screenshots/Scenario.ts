import type { Translator } from '@glowsmith/engine/i18n/createTranslator';
import type { MessageTable } from '@glowsmith/engine/i18n/messages';
import type { Page } from '@playwright/test';

import type { AppOptions } from '../support/app';

export interface ScenarioContext {
  page: Page;
  /** Starts the app in the run's language and theme. Call it once. */
  openApp(options?: AppOptions): Promise<void>;
  /** Translates a message table into the run's language, to find controls by label. */
  getTranslator<Table extends MessageTable>(messages: Table): Translator<Table>;
  /** Writes `<name>-<size>-<theme>-<language>.png`. */
  capture(name: string): Promise<void>;
}

/** Each function that a file in scenarios/ exports is a scenario, and starts from a fresh install. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
