export const LANGUAGES = ['en', 'es', 'fr', 'pt', 'ru', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** CLDR plural categories, selected by the `count` parameter. */
export interface PluralForms {
  zero?: string;
  one?: string;
  two?: string;
  few?: string;
  many?: string;
  other: string;
}

/** One text in every language. Placeholders are written `%{name}`. */
export type Message = Record<Language, string | PluralForms>;
export type MessageTable = Record<string, Message>;
export type MessageParameters = Record<string, string | number>;

/** Keeps the literal key types of `messages`, and requires all six languages for each key. */
export function defineMessages<Key extends string>(
  messages: Record<Key, Message>,
): Record<Key, Message> {
  return messages;
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
