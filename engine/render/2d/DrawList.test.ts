import { expect, test } from '@jest/globals';

import { MATRIX_LENGTH } from '../../math/matrix4';
import { DrawList, INSTANCE_LENGTH } from './DrawList';
import { createQuad, createQuadGeometry, WHOLE_TEXTURE } from './quadGeometry';
import { EDGE_TEXTURE } from './textureSources';

test('copies outside the view leave no gap among the instances', () => {
  const positions = [100, 1, 100, 2, 100];
  const matrices = new Float32Array(positions.length * MATRIX_LENGTH);
  positions.forEach((x, slot) =>
    matrices.set([1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, x], slot * MATRIX_LENGTH),
  );
  const geometry = createQuadGeometry(EDGE_TEXTURE, createQuad(WHOLE_TEXTURE, WHOLE_TEXTURE));
  const style = { color: 0, isAdditive: false, isLit: false };
  const list = new DrawList(1);
  list.view.halfWidth = 10;

  list.addCopies(geometry, style, matrices, Int32Array.from(positions.keys()), 0, positions.length);

  expect([list.instanceCount, list.batches[0].count]).toEqual([2, 2]);
  expect([list.floats[0], list.floats[INSTANCE_LENGTH]]).toEqual([1, 2]);
});
