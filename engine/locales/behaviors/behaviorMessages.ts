import type { MessageTable } from '../../i18n/messages';
import { behaviorOptionMessages } from './behaviorOptions';
import { behaviorTitleMessages } from './behaviorTitles';
import { controlLabelMessages } from './controlLabels';
import { ruleLabelMessages } from './ruleLabels';

/** Titles (`<key>`), descriptions (`<key>.description`), categories, and the labels of parameters and options. */
export const behaviorMessages: MessageTable = {
  ...behaviorTitleMessages,
  ...controlLabelMessages,
  ...ruleLabelMessages,
  ...behaviorOptionMessages,
};
