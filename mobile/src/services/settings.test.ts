import { resolveLanguage, SETTINGS_PREFERENCE } from './settings';
import { readPreference } from './storedPreferences';

test.each([
  [['pt-BR'], 'pt'],
  [['de-DE', 'fr-CA'], 'fr'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('device languages %j select %s', (tags, expectedLanguage) => {
  expect(resolveLanguage('system', tags)).toBe(expectedLanguage);
});

test('a chosen language overrides the device language', () => {
  expect(resolveLanguage('ar', ['en-US'])).toBe('ar');
});

test.each([null, '{"language":', '{"language":"xx","theme":"dark"}'])(
  'stored settings %s read as the defaults',
  async (text) => {
    expect(await readPreference({ getItem: async () => text }, SETTINGS_PREFERENCE)).toEqual({
      language: 'system',
      theme: 'dark',
    });
  },
);
