import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PLACEHOLDER_PATTERN } from '@glowsmith/engine/i18n/createTranslator';
import { LANGUAGES } from '@glowsmith/engine/i18n/messages';

const LOCALE_DIRECTORIES = [__dirname, path.join(__dirname, '../../../engine/locales')];

const localePaths = LOCALE_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => /(?<!\.test)\.ts$/.test(name))
    .map((name) => path.join(directory, name)),
);

/** Every message of every exported table, as `[file:key, message]`. */
const messageEntries = localePaths.flatMap((localePath) =>
  Object.values(jest.requireActual(localePath))
    .flatMap((table) => Object.entries(table))
    .filter(([, message]) => message?.en !== undefined)
    .map(([key, message]) => [`${path.basename(localePath)}:${key}`, message]),
);

const listForms = (text) => (typeof text === 'string' ? [text] : Object.values(text));

/** A plural form may spell its count out, as "one file" does. */
function listPlaceholders(form, isPlural) {
  const names = [...form.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
  return [...new Set(names)]
    .filter((name) => !isPlural || name !== 'count')
    .sort()
    .join();
}

function findViolations(isViolation) {
  return messageEntries.flatMap(([name, message]) =>
    LANGUAGES.filter((language) => isViolation(message, language)).map(
      (language) => `${name} (${language})`,
    ),
  );
}

test('the locale files of the app and of the engine are found', () => {
  expect(messageEntries.map(([name]) => name)).toEqual(
    expect.arrayContaining(['common.ts:cancel', 'general.ts:unexpected']),
  );
});

test('every message has text in all six languages', () => {
  expect(
    findViolations((message, language) =>
      listForms(message[language] ?? '').some((form) => form.trim() === ''),
    ),
  ).toEqual([]);
});

test('every translation has the placeholders of the English text', () => {
  const violations = findViolations((message, language) => {
    const isPlural = LANGUAGES.some((other) => typeof message[other] !== 'string');
    const expectedPlaceholders = listPlaceholders(message.en.other ?? message.en, isPlural);
    return listForms(message[language]).some(
      (form) => listPlaceholders(form, isPlural) !== expectedPlaceholders,
    );
  });
  expect(violations).toEqual([]);
});
