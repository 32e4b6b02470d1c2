import type { BundledPackKey } from '../assets/packs/bundledPackKeys';
import type { Dimension, Orientation, ScriptMode } from '../project/primitives';
import type { GameBuilder } from './GameBuilder';

export interface ProjectTemplate {
  /** Also the translation key of the title; `<key>.description` describes the template. */
  key: string;
  dimension: Dimension;
  orientation: Orientation;
  /** The first is the default. */
  scriptModes: readonly ScriptMode[];
  /** The packs that it takes assets from. */
  packKeys: readonly BundledPackKey[];
  /** Loads the function that adds the content to a project with one empty main scene. */
  loadBuildFunction(): Promise<(builder: GameBuilder) => void>;
}
