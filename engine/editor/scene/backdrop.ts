import { parseColor } from '../../math/color';
import { createSceneRecord } from '../../project/createProject';
import type { SceneRecord } from '../../project/records/scene';
import { getBackgroundColors } from '../../render/background';
import type { SceneIndex } from './SceneIndex';

const DEFAULT_SCENE = createSceneRecord('Prefab');
const PREFAB_BACKDROP: SceneRecord = {
  ...DEFAULT_SCENE,
  environment: { ...DEFAULT_SCENE.environment, hasSky: false },
};

/** Returns the scene whose sky and light surround the index's elements. A prefab gets a plain, evenly lit one. */
export function getBackdropScene({ reader, containerId }: SceneIndex): SceneRecord {
  return reader.findRecord('scene', containerId) ?? PREFAB_BACKDROP;
}

/** Returns the colour of grid lines, without alpha: dark on a light backdrop and light on a dark one. */
export function getGridColor(scene: SceneRecord): string {
  const [top, bottom] = getBackgroundColors(scene).map((color) => parseColor(color));
  const luminance =
    (0.2126 * (top.r + bottom.r) + 0.7152 * (top.g + bottom.g) + 0.0722 * (top.b + bottom.b)) / 2;
  return luminance > 0.5 ? '#0B2A45' : '#FFFFFF';
}
