import type { MessageTable } from '../../i18n/messages';
import { behaviorBlockMessages } from '../behaviors/behaviorBlockMessages';
import { behaviorOptionMessages } from '../behaviors/behaviorOptions';
import { valueMessages } from '../blocks/valueMessages';
import { optionMessages } from '../catalog/options';
import { appearanceMessages } from './appearanceMessages';
import { dataMessages } from './dataMessages';
import { elementMessages } from './elementMessages';
import { eventMessages } from './eventMessages';
import { gameMessages } from './gameMessages';
import { inputMessages } from './inputMessages';
import { motionMessages } from './motionMessages';
import { physicsMessages } from './physicsMessages';
import { slotMessages } from './slotMessages';

/**
 * For each function and event, its block sentence (`<key>`, with a `%{name}` slot for each
 * parameter or filter) and one line of help (`<key>.help`). `parameter.<name>` labels a payload
 * value, and `option.<value>` an option.
 */
export const gameplayMessages: MessageTable = {
  ...optionMessages,
  ...slotMessages,
  ...eventMessages,
  ...motionMessages,
  ...physicsMessages,
  ...appearanceMessages,
  ...elementMessages,
  ...gameMessages,
  ...inputMessages,
  ...dataMessages,
  ...valueMessages,
  ...behaviorOptionMessages,
  ...behaviorBlockMessages,
};
