import { getTextStyle, protectFrenchSpaces } from './typography';

test('French punctuation stays on the line of its word', () => {
  expect(protectFrenchSpaces('Supprimer « a b » ?')).toBe('Supprimer «\u00A0a b\u00A0»\u00A0?');
});

test('Arabic in a monospaced text uses a font that has its letters', () => {
  expect(getTextStyle('mono', 'ar', 'Hero.cs:6: خطأ').fontFamily).toMatch(/^Rubik/);
});
