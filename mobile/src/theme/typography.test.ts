import { getTextStyle } from './typography';

test('Arabic in a monospaced text uses a font that has its letters', () => {
  expect(getTextStyle('mono', 'ar', 'Hero.cs:6: خطأ').fontFamily).toMatch(/^Rubik/);
});
