import { z } from 'zod';

import type { TileChunks } from '../../project/chunkTables';
import { definePropertySet } from '../propertyDeclarations';
import { FRACTION, LENGTH_LIMITS } from './sharedProperties';

const PIXEL_COUNT = { min: 0, isInteger: true, unit: 'pixels' } as const;

/** Cell (0, 0) has its bottom left corner at the element. Tiles count from the image's top left. */
export const tilemapProperties = definePropertySet({
  key: 'tilemap',
  icon: 'grid-3x3',
  properties: {
    tileset: { type: 'asset', assetType: 'image', default: null },
    tileSize: { type: 'vector2', default: { x: 16, y: 16 }, ...PIXEL_COUNT, min: 1 },
    margin: { type: 'number', default: 0, ...PIXEL_COUNT },
    spacing: { type: 'number', default: 0, ...PIXEL_COUNT },
    cellSize: { type: 'vector2', default: { x: 1, y: 1 }, ...LENGTH_LIMITS },
    tint: { type: 'color', default: '#FFFFFF' },
    opacity: { ...FRACTION, default: 1 },
    filtering: { type: 'option', default: 'pixel', options: ['smooth', 'pixel'] },
    solidTiles: {
      type: 'custom',
      editor: 'solidTiles',
      default: [],
      schema: z.array(z.int().min(0)).readonly(),
    },
    // project/tileChunks.ts reads and writes this value. The schema is that of its stored form.
    chunks: {
      type: 'custom',
      editor: 'tiles',
      default: {},
      schema: z.record(z.string().regex(/^-?\d+,-?\d+$/), z.string()) as z.ZodType<TileChunks>,
    },
  },
});
