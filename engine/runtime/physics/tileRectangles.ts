import type { ElementProps } from '../../catalog/elements/elementKinds';
import { flattenChunks } from '../../project/chunkTables';
import { CHUNK_SIZE, decodeChunk, EMPTY_TILE, getChunkOrigin } from '../../project/tileChunks';

/** The end column and the end row are exclusive. */
export interface TileRectangle {
  startColumn: number;
  endColumn: number;
  startRow: number;
  endRow: number;
}

type TileData = Pick<ElementProps<'tilemap'>, 'chunks' | 'solidTiles'>;

function listSolidColumnsByRow({ chunks, solidTiles }: TileData): Map<number, number[]> {
  const solidSet = new Set(solidTiles);
  const columnsByRow = new Map<number, number[]>();
  for (const [key, encodedChunk] of Object.entries(flattenChunks(chunks))) {
    const origin = getChunkOrigin(key);
    decodeChunk(encodedChunk).forEach((tile, index) => {
      if (tile === EMPTY_TILE || (solidSet.size > 0 && !solidSet.has(tile))) return;
      const row = origin.row + Math.floor(index / CHUNK_SIZE);
      if (!columnsByRow.has(row)) columnsByRow.set(row, []);
      columnsByRow.get(row)?.push(origin.column + (index % CHUNK_SIZE));
    });
  }
  return columnsByRow;
}

/**
 * Covers the solid cells with rectangles; with no `solidTiles`, every tile is solid. Each row's run
 * of cells stays whole, so a floor has no seam that a sliding body could catch on.
 */
export function mergeSolidTiles(tileData: TileData): TileRectangle[] {
  const rectangles: TileRectangle[] = [];
  const latestByStartColumn = new Map<number, TileRectangle>();
  for (const [row, columns] of [...listSolidColumnsByRow(tileData)].sort(
    ([first], [second]) => first - second,
  )) {
    columns.sort((first, second) => first - second);
    let startColumn = columns[0];
    columns.forEach((column, index) => {
      if (columns[index + 1] === column + 1) return;
      const below = latestByStartColumn.get(startColumn);
      if (below?.endRow === row && below.endColumn === column + 1) {
        below.endRow += 1;
      } else {
        const rectangle = { startColumn, endColumn: column + 1, startRow: row, endRow: row + 1 };
        rectangles.push(rectangle);
        latestByStartColumn.set(startColumn, rectangle);
      }
      startColumn = columns[index + 1];
    });
  }
  return rectangles;
}
