import { lazy } from 'react';

import type { RouteScreens } from '../RouteScreens';

/** With `assetId`, the tool edits that asset. Otherwise it saves a new one into `directory`. */
export type ToolParams = { assetId?: string; directory?: string };

export type ToolsRouteParams = Record<
  'ModelMaker' | 'SpriteEditor' | 'SoundMaker' | 'FontMaker',
  ToolParams
>;

export const toolsRoutes: RouteScreens<ToolsRouteParams> = {
  ModelMaker: lazy(async () => ({
    default: (await import('~/views/tools/model/ModelMakerScreen')).ModelMakerScreen,
  })),
  SpriteEditor: lazy(async () => ({
    default: (await import('~/views/tools/sprite/SpriteEditorScreen')).SpriteEditorScreen,
  })),
  SoundMaker: lazy(async () => ({
    default: (await import('~/views/tools/sound/SoundMakerScreen')).SoundMakerScreen,
  })),
  FontMaker: lazy(async () => ({
    default: (await import('~/views/tools/font/FontMakerScreen')).FontMakerScreen,
  })),
};
