import { defineMessages } from '../../i18n/messages';

export const storeErrorMessages = defineMessages({});
