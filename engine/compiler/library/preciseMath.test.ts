import { preciseMath } from './preciseMath';

// The expected values are from `bc -l` with a scale of 400, rounded to the nearest double.

test('the double that is closest to a multiple of π/2 keeps every digit of its cosine', () => {
  expect(preciseMath.preciseCos(6381956970095103 * 2 ** 797)).toBe(-4.687165924254628e-19);
});

test('the sine of a large negative angle is correctly rounded', () => {
  expect(preciseMath.preciseSin(-1e22)).toBe(0.8522008497671888);
});

test('the tangent next to 3π is correctly rounded', () => {
  expect(preciseMath.preciseTan(3 * Math.PI)).toBe(-3.6739403974420594e-16);
});
