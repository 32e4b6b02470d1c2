import { createPointListHandles } from './pointListHandles';

test('the line of a path starts at its element', () => {
  const translationByOne = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 1, 0, 0, 1];
  const { outlines } = createPointListHandles({
    points: [{ x: 3, y: 2, z: 0 }],
    matrix: translationByOne,
    isClosed: false,
    writePoints: () => undefined,
  });
  expect(outlines).toEqual([
    [
      { x: 1, y: 0, z: 0 },
      { x: 4, y: 2, z: 0 },
    ],
  ]);
});
