import { deferComponent } from '~/components/deferComponent';

import type { RouteScreens } from '../RouteScreens';

/** With `assetId`, the tool edits that asset. Otherwise it saves a new one into `directory`. */
export type ToolParams = { assetId?: string; directory?: string };

export type ToolsRouteParams = Record<
  'ModelMaker' | 'SpriteEditor' | 'SoundMaker' | 'FontMaker',
  ToolParams
>;

export const toolsRoutes: RouteScreens<ToolsRouteParams> = {
  ModelMaker: deferComponent(
    (): typeof import('~/views/tools/model/ModelMakerScreen') =>
      require('~/views/tools/model/ModelMakerScreen'),
    'ModelMakerScreen',
  ),
  SpriteEditor: deferComponent(
    (): typeof import('~/views/tools/sprite/SpriteEditorScreen') =>
      require('~/views/tools/sprite/SpriteEditorScreen'),
    'SpriteEditorScreen',
  ),
  SoundMaker: deferComponent(
    (): typeof import('~/views/tools/sound/SoundMakerScreen') =>
      require('~/views/tools/sound/SoundMakerScreen'),
    'SoundMakerScreen',
  ),
  FontMaker: deferComponent(
    (): typeof import('~/views/tools/font/FontMakerScreen') =>
      require('~/views/tools/font/FontMakerScreen'),
    'FontMakerScreen',
  ),
};
