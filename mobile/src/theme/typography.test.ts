import { getTextStyle, markRightToLeft } from './typography';

test('Arabic that starts with a file name gets a right-to-left mark', () => {
  expect(markRightToLeft('Hero.cs:6: خطأ')).toBe('\u200FHero.cs:6: خطأ');
});

test.each(['Hero.cs', 'خطأ في Hero.cs'])('"%s" keeps the direction of its first letter', (text) => {
  expect(markRightToLeft(text)).toBe(text);
});

test('Arabic in a monospaced text uses a font that has its letters', () => {
  expect(getTextStyle('mono', 'ar', 'Hero.cs:6: خطأ').fontFamily).toMatch(/^Rubik/);
});
