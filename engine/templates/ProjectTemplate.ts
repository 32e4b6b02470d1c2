import type { Language } from '../i18n/messages';
import type { Dimension, Orientation, ScriptMode } from '../project/primitives';
import type { Transaction } from '../project/ProjectReader';

export interface TemplateContext {
  /** The language of the names and texts that the template adds. */
  language: Language;
  scriptMode: ScriptMode;
}

export interface ProjectTemplate {
  /** Also the translation key of the title; `<key>.description` describes the template. */
  key: string;
  dimension: Dimension;
  orientation: Orientation;
  /** The first is the default. */
  scriptModes: readonly ScriptMode[];
  /** Adds the template's content to a project that has one empty main scene. */
  populate(transaction: Transaction, context: TemplateContext): void;
}
