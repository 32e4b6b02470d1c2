import { defineMessages } from '../../i18n/messages';

export const editorErrorMessages = defineMessages({});
