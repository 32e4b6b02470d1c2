import type { SymbolDescription } from '../compiler/languageFrontEnd';
import { translateMessage } from '../i18n/createTranslator';
import type { Language, Message } from '../i18n/messages';
import { gameplayMessages } from '../locales/gameplay/gameplayMessages';

/** Returns the translated help of a gameplay member, the creator's documentation comment, or ''. */
export function getSymbolHelp(
  { catalogKey, documentation }: SymbolDescription,
  language: Language,
): string {
  const message: Message | undefined = gameplayMessages[`${catalogKey}.help`];
  return message ? translateMessage(message, language) : (documentation ?? '');
}
