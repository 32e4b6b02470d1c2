import { createTranslator } from './createTranslator';
import { LANGUAGES } from './messages';

function createMessage(text) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, text]));
}

test('selects the Russian plural form for the count', () => {
  const files = createMessage({ one: '%{count} файл', few: '%{count} файла', other: 'файлов' });
  const translate = createTranslator({ files }, 'ru');
  expect([21, 3, 5].map((count) => translate('files', { count }))).toEqual([
    '21 файл',
    '3 файла',
    'файлов',
  ]);
});

test('does not expand a placeholder inside a parameter value', () => {
  const translate = createTranslator({ move: createMessage('%{name} to %{scope}') }, 'en');
  expect(translate('move', { name: '%{scope} $&', scope: 'top' })).toBe('%{scope} $& to top');
});
