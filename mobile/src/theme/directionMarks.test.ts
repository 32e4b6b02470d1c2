import { addDirectionMarks } from './directionMarks';

test('Arabic that starts with a file name gets a right-to-left mark', () => {
  expect(addDirectionMarks('Hero.cs:6: خطأ')).toBe('\u200FHero.cs:6: خطأ');
});

test.each(['Hero.cs', 'خطأ في Hero.cs'])('"%s" keeps the direction of its first letter', (text) => {
  expect(addDirectionMarks(text)).toBe(text);
});

test.each([
  ['لغة C++', 'لغة C++\u200E'],
  ['لغة C#', 'لغة C#\u200E'],
  ['اللون: #7C5CFF', 'اللون: \u200E#7C5CFF'],
  ['السعر 1.99 US$', 'السعر 1.99 US$\u200E'],
])('the symbol in "%s" stays with its Latin letters', (text, expected) => {
  expect(addDirectionMarks(text)).toBe(expected);
});
