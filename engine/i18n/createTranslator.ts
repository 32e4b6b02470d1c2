import { I18n, useMakePlural as adaptPluralRule } from 'i18n-js';
import { ar, en, es, fr, pt, ru } from 'make-plural';

import type { Language, Message, MessageParameters, MessageTable } from './messages';

export type Translator<Table extends MessageTable> = (
  key: keyof Table & string,
  parameters?: MessageParameters,
) => string;

export const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

const i18n = new I18n();
for (const [language, pluralizer] of Object.entries({ ar, en, es, fr, pt, ru })) {
  const selectCategory = adaptPluralRule({ pluralizer, includeZero: false });
  i18n.pluralization.register(language, (instance, count) => [
    ...selectCategory(instance, count),
    'other',
  ]);
}
// The default replaces one placeholder at a time, so it would expand `%{x}` inside a user's text.
i18n.interpolate = (_instance, text, options) =>
  text.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) =>
    String(options.parameters[name] ?? placeholder),
  );

export function translateMessage(
  message: Message,
  language: Language,
  parameters: MessageParameters = {},
): string {
  return i18n.t('message', {
    locale: language,
    defaultValue: message[language],
    count: parameters.count === undefined ? undefined : Number(parameters.count),
    parameters,
  });
}

export function createTranslator<Table extends MessageTable>(
  messages: Table,
  language: Language,
): Translator<Table> {
  return (key, parameters) => translateMessage(messages[key], language, parameters);
}
