import { defineMessages } from '../../i18n/messages';

export const projectErrorMessages = defineMessages({});
