import fc from 'fast-check';

import { createFileDiff } from '../diff/createFileDiff';
import { mergeRecords } from './mergeRecords';
import { mergeText } from './mergeText';

const listBlocks = (ids) => ({ children: [...ids].map((id) => ({ id })) });

test('edits of different elements or properties never conflict, and all survive', () => {
  const slotArbitrary = fc.record({
    base: fc.option(fc.nat(), { nil: undefined }),
    edited: fc.option(fc.nat(), { nil: undefined }),
    editor: fc.constantFrom('mine', 'theirs', 'neither'),
  });
  const elementArbitrary = fc.dictionary(
    fc.constantFrom('width', 'height', 'opacity'),
    slotArbitrary,
  );
  fc.assert(
    fc.property(fc.array(elementArbitrary, { maxLength: 5 }), (elements) => {
      function createScene(...editors) {
        const storedElements = elements.map((slots, index) => {
          const entries = Object.entries(slots)
            .map(([key, slot]) => [key, editors.includes(slot.editor) ? slot.edited : slot.base])
            .filter(([, value]) => value !== undefined);
          return {
            id: `e${index}`,
            ...(entries.length > 0 && { props: Object.fromEntries(entries) }),
          };
        });
        return { elements: storedElements };
      }
      const listProps = (scene) => scene.elements.map(({ props = {} }) => props);
      const { value, conflicts } = mergeRecords(
        { base: createScene(), mine: createScene('mine'), theirs: createScene('theirs') },
        'mine',
      );
      expect(conflicts).toEqual([]);
      expect(listProps(value)).toEqual(listProps(createScene('mine', 'theirs')));
    }),
  );
});

test('blocks inserted by each side keep their positions', () => {
  expect(
    mergeRecords(
      { base: listBlocks('ab'), mine: listBlocks('xab'), theirs: listBlocks('ayb') },
      'mine',
    ).value,
  ).toEqual(listBlocks('xayb'));
});

test('a reordering combines with an insertion', () => {
  expect(
    mergeRecords(
      { base: listBlocks('ab'), mine: listBlocks('ba'), theirs: listBlocks('abc') },
      'mine',
    ).value,
  ).toEqual(listBlocks('bca'));
});

test('tags merge as a set', () => {
  expect(
    mergeRecords(
      { base: { tags: ['a'] }, mine: { tags: ['a', 'b'] }, theirs: { tags: ['c'] } },
      'mine',
    ).value,
  ).toEqual({ tags: ['b', 'c'] });
});

test('removing a body conflicts with editing it', () => {
  expect(
    mergeRecords({ base: { body: {} }, mine: {}, theirs: { body: { mass: 2 } } }, 'mine').conflicts,
  ).toHaveLength(1);
});

test('a script saved with Windows line endings merges with an edit', () => {
  expect(
    mergeText({ base: 'a\nb\nc\n', mine: 'A\nb\nc\n', theirs: 'a\r\nb\r\nC\r\n' }),
  ).toMatchObject({ hunks: [], textBySide: { mine: 'A\nb\nC\n' } });
});

test('a script’s diff numbers the lines of the new text', () => {
  expect(
    createFileDiff('scripts/A.cs', Buffer.from('a\nb\n'), Buffer.from('a\nc\n')).lines,
  ).toEqual([
    { kind: 'unchanged', text: 'a', lineNumber: 1 },
    { kind: 'removed', text: 'b', lineNumber: null },
    { kind: 'added', text: 'c', lineNumber: 2 },
  ]);
});

test('a conflict marks only the lines that differ', () => {
  expect(mergeText({ base: '', mine: 'a\nb\nz', theirs: 'a\nc\nz' }).markedText).toBe(
    'a\n<<<<<<< mine\nb\n=======\nc\n>>>>>>> theirs\nz',
  );
});
