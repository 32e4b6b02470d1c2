import { squashChanges } from './changeSet';

const createChange = (id, before, after) => ({
  id,
  before: { id, ...before },
  after: { id, ...after },
});

test('a change to an equal value is dropped, also after a real change of the same field', () => {
  const tags = ['enemy'];
  const changes = [
    createChange('a', { tags }, { tags: ['boss'] }),
    createChange('b', { tags }, { tags: ['enemy'] }),
  ];
  expect(squashChanges(changes).map(({ id }) => id)).toEqual(['a']);
});

test('a change that only removes a field is kept', () => {
  expect(squashChanges([createChange('a', { name: 'Hero' }, {})])).toHaveLength(1);
});
