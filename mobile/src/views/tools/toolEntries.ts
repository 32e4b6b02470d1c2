import type { ToolKey } from '@glowsmith/engine/tools/assetTool';

import type { IconName } from '~/atoms/Icon';
import type { ToolsRouteParams } from '~/navigation/routes/toolsRoutes';

export const TOOL_ENTRIES: Record<ToolKey, { routeName: keyof ToolsRouteParams; icon: IconName }> =
  {
    model: { routeName: 'ModelMaker', icon: 'boxes' },
    sprite: { routeName: 'SpriteEditor', icon: 'brush' },
    sound: { routeName: 'SoundMaker', icon: 'audio-waveform' },
    font: { routeName: 'FontMaker', icon: 'type' },
  };
