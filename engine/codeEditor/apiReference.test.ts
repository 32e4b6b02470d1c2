import { listApiEntries, searchApiEntries } from './apiReference';

const SECTIONS = [
  {
    typeName: 'Element',
    members: [
      { name: 'Drop', kind: 'method', signature: 'void Drop()', documentation: 'Uses gravity.' },
      { name: 'Pause', kind: 'method', signature: 'void Pause()' },
    ],
  },
  {
    typeName: 'Physics',
    members: [{ name: 'Gravity', kind: 'property', signature: 'Vector3 Gravity' }],
  },
];

const searchNames = (query) =>
  searchApiEntries(listApiEntries(SECTIONS, 'en'), query).map(({ name }) => name);

test('a match in a name comes before a match in the help', () => {
  expect(searchNames('gravity')).toEqual(['Gravity', 'Drop']);
});

test.each(['Element.', 'element::'])('the query "%s" lists the members of that type', (query) => {
  expect(searchNames(query)).toEqual(['Drop', 'Pause']);
});
