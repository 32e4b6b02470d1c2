import type { TileCell } from '../../project/tileChunks';
import { setTiles } from '../../project/tileChunks';
import type { GameBuilder } from '../GameBuilder';

const TILESET_COLUMN_COUNT = 4;
/** The map's lowest row continues down to this one, below the view of a tall screen. */
const LOWEST_ROW = -15;

/** Along each axis the tileset has four variants: alone, first, middle and last. */
function getVariantIndex(hasPrevious: boolean, hasNext: boolean): number {
  if (hasPrevious) return hasNext ? 2 : 3;
  return hasNext ? 1 : 0;
}

/** Adds a tile map of the `#` cells, with grass on top and rounded edges. */
export function addTerrain(builder: GameBuilder, sceneId: string, rows: string[]): void {
  const isGround = (column: number, row: number): boolean =>
    rows[rows.length - 1 - Math.max(0, row)]?.[column] === '#';
  const cells: TileCell[] = [];
  for (let row = LOWEST_ROW; row < rows.length; row += 1) {
    for (let column = 0; column < rows[0].length; column += 1) {
      if (!isGround(column, row)) continue;
      const tileColumn = getVariantIndex(isGround(column - 1, row), isGround(column + 1, row));
      const tileRow = getVariantIndex(isGround(column, row + 1), isGround(column, row - 1));
      cells.push({ column, row, tile: tileRow * TILESET_COLUMN_COUNT + tileColumn });
    }
  }
  builder.addElement(sceneId, {
    nameKey: 'ground',
    kind: 'tilemap',
    tags: ['ground'],
    props: {
      tileset: builder.includeAsset('platformer/tileset.png'),
      tileSize: { x: 120, y: 120 },
      margin: 6,
      spacing: 12,
      filtering: 'smooth',
      solidTiles: Array.from({ length: TILESET_COLUMN_COUNT ** 2 }, (_value, tile) => tile),
      chunks: setTiles({}, cells),
    },
  });
}
