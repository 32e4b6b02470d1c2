import { assetsErrorMessages } from './errors/assets';
import { assistantErrorMessages } from './errors/assistant';
import { blocksErrorMessages } from './errors/blocks';
import { scriptErrorMessages } from './errors/scripts';
import { deviceErrorMessages } from './errors/device';
import { editorErrorMessages } from './errors/editor';
import { exportErrorMessages } from './errors/export';
import { generalErrorMessages } from './errors/general';
import { gitErrorMessages } from './errors/git';
import { playerErrorMessages } from './errors/player';
import { projectErrorMessages } from './errors/project';
import { runtimeErrorMessages } from './errors/runtime';
import { storeErrorMessages } from './errors/store';
import { toolsErrorMessages } from './errors/tools';

/** The text of every `AppError` code. Each area prefixes its codes, as in `git.pushRejected`. */
export const errorMessages = {
  ...generalErrorMessages,
  ...assetsErrorMessages,
  ...assistantErrorMessages,
  ...blocksErrorMessages,
  ...scriptErrorMessages,
  ...deviceErrorMessages,
  ...editorErrorMessages,
  ...exportErrorMessages,
  ...gitErrorMessages,
  ...playerErrorMessages,
  ...projectErrorMessages,
  ...runtimeErrorMessages,
  ...storeErrorMessages,
  ...toolsErrorMessages,
};
