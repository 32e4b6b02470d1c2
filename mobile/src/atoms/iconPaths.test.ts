import { getIconPathData } from './iconPaths';

jest.mock('lucide-static/icon-nodes.json', () => ({
  circle: [['circle', { cx: '12', cy: '12', r: '10' }]],
  square: [['rect', { x: '3', y: '3', width: '18', height: '18', rx: '2' }]],
  pill: [['rect', { x: '0', y: '0', width: '4', height: '10', ry: '3' }]],
  x: [
    ['path', { d: 'M18 6 6 18' }],
    ['path', { d: 'm6 6 12 12' }],
  ],
}));

test('a circle is two half turns from its leftmost point', () => {
  expect(getIconPathData('circle')).toBe('M12 12m-10 0a10 10 0 1 0 20 0a10 10 0 1 0 -20 0z');
});

test('a rectangle keeps its rounded corners', () => {
  expect(getIconPathData('square')).toBe(
    'M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1 -2 2h-14a2 2 0 0 1 -2 -2v-14a2 2 0 0 1 2 -2z',
  );
});

test('a corner radius is limited to half of its side', () => {
  expect(getIconPathData('pill')).toMatch(/^M2 0h0a2 3 /);
});

test('a relative move that begins a later shape counts from the origin', () => {
  expect(getIconPathData('x')).toMatch(/M0 0m6 6 12 12$/);
});
