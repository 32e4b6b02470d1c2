import { defineMessages } from '../../i18n/messages';

export const assistantErrorMessages = defineMessages({});
