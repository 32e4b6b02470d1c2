import { z } from 'zod';

/** Keyset pagination: a cursor holds the sort value and the sequence of the previous page's last row. */
export interface Cursor {
  sortValue: number;
  sequence: number;
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}_\d{1,15}$/)
    .transform((text): Cursor => {
      const [sortValue, sequence] = text.split('_').map(Number);
      return { sortValue, sequence };
    })
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(24),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** `rows` is the result of a query for `limit + 1` rows: the extra row shows that a page follows. */
export function splitPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => { sortValue?: number; sequence: number },
): { pageRows: Row[]; nextCursor: string | null } {
  if (rows.length <= limit) return { pageRows: rows, nextCursor: null };
  const { sortValue = 0, sequence } = getCursor(rows[limit - 1]);
  return { pageRows: rows.slice(0, limit), nextCursor: `${sortValue}_${sequence}` };
}
