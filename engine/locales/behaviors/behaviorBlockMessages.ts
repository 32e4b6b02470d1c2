import { listBehaviorEvents, listBehaviorFunctions } from '../../behaviors/behaviorDeclarations';
import { BEHAVIORS } from '../../behaviors/behaviorRegistry';
import type { MessageTable } from '../../i18n/messages';
import { behaviorEventMessages } from './behaviorEvents';
import { behaviorFunctionMessages } from './behaviorFunctions';
import { behaviorTitleMessages } from './behaviorTitles';

const sentences: MessageTable = { ...behaviorEventMessages, ...behaviorFunctionMessages };
const titles: MessageTable = behaviorTitleMessages;

/**
 * The sentence and help of each behavior's blocks. The help is the behavior's description, and the
 * walking controllers share the sentences below `character`.
 */
export const behaviorBlockMessages: MessageTable = Object.fromEntries(
  BEHAVIORS.flatMap((behavior) =>
    [...listBehaviorFunctions(behavior), ...listBehaviorEvents(behavior)].flatMap(({ key }) => [
      [key, sentences[key] ?? sentences[key.replace(behavior.key, 'character')]],
      [`${key}.help`, titles[`${behavior.key}.description`]],
    ]),
  ),
);
