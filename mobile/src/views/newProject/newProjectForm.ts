import type { Dimension, Orientation, ScriptMode } from '@glowsmith/engine/project/primitives';

export interface NewProjectForm {
  name: string;
  dimension: Dimension;
  scriptMode: ScriptMode;
  orientation: Orientation;
  /** Null starts with an empty main scene. */
  templateKey: string | null;
}

export const DEFAULT_NEW_PROJECT_FORM: NewProjectForm = {
  name: '',
  dimension: '2d',
  scriptMode: 'blocks',
  orientation: 'portrait',
  templateKey: null,
};
