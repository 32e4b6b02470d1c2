import { expect, test } from '@jest/globals';

import { convertIconNodeToPath } from './iconPaths';
import { searchIcons } from './searchIcons';

const icons = [
  { name: 'book-heart', tags: [] },
  { name: 'gift', tags: ['present', 'heartfelt'] },
  { name: 'heart-crack', tags: ['broken'] },
  { name: 'heart', tags: ['love'] },
  { name: 'star', tags: [] },
];
const searchNames = (query) => searchIcons(icons, query).map(({ name }) => name);

test('an exact name comes before longer names, and names before tags', () => {
  expect(searchNames('Heart')).toEqual(['heart', 'heart-crack', 'book-heart', 'gift']);
});

test('every word of a query must match the name or a tag', () => {
  expect(searchNames('broken heart')).toEqual(['heart-crack']);
});

test('a circle becomes four quarter arcs from its top', () => {
  expect(convertIconNodeToPath(['circle', { cx: '12', cy: '12', r: '10' }])).toBe(
    'M12 2h0a10 10 0 0 1 10 10v0a10 10 0 0 1 -10 10h0a10 10 0 0 1 -10 -10v0a10 10 0 0 1 10 -10z',
  );
});
