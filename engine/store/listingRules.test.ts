import { codeVerificationSchema } from './accountRules';
import { listingFormSchema } from './listingRules';
import { formatPriceInput } from './prices';

function parseForm(fields) {
  return listingFormSchema.safeParse({ title: 'Robot', category: 'models', price: '0', ...fields });
}

test.each([
  ['0', 0],
  ['0.99', 99],
  ['0,99', 99],
  [',99', 99],
  [' 2 ', 200],
  ['1.5', 150],
  ['19.99', 1999],
  ['٠٫٩٩', 99],
])('the price "%s" is %i cents', (price, expectedCents) => {
  expect(parseForm({ price }).data.price).toBe(expectedCents);
});

test.each([
  ['0.98', 'priceTooLow'],
  ['1000', 'priceTooHigh'],
  ['1,000', 'priceFormat'],
  ['-1', 'priceFormat'],
  ['1e2', 'priceFormat'],
  ['', 'priceFormat'],
])('the price "%s" gives %s', (price, expectedMessage) => {
  expect(parseForm({ price }).error.issues[0].message).toBe(expectedMessage);
});

test('a formatted price parses to the same cents', () => {
  expect(parseForm({ price: formatPriceInput(1205) }).data.price).toBe(1205);
});

test.each([
  [2, false],
  [3, true],
  [80, true],
  [81, false],
])(
  'a title of %i characters, without surrounding spaces, is valid: %s',
  (characterCount, isValid) => {
    expect(parseForm({ title: ` ${'🤖'.repeat(characterCount)} ` }).success).toBe(isValid);
  },
);

test.each(['123 456', '١٢٣٤٥٦'])('the sign-in code "%s" is read as 123456', (code) => {
  expect(codeVerificationSchema.parse({ email: 'ada@glowsmith.test', code }).code).toBe('123456');
});
