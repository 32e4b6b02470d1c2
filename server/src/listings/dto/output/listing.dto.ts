import type { Listing } from '@glowsmith/engine/store/responses';
import { getTableColumns } from 'drizzle-orm';

import { type ListingRow, listings } from '../../../shared/database/schema';

const {
  searchTerms: _searchTerms,
  entryPaths: _entryPaths,
  ...summaryColumns
} = getTableColumns(listings);

/** The columns that a page of listings needs: all but the two large ones. */
export const LISTING_SUMMARY_COLUMNS = summaryColumns;
export type ListingSummaryRow = Omit<ListingRow, 'searchTerms' | 'entryPaths'>;

export function toListingDto(row: ListingSummaryRow, ownerName: string | null): Listing {
  return {
    id: row.id,
    ownerId: row.ownerId,
    ownerName: ownerName ?? '',
    title: row.title,
    description: row.description,
    category: row.category,
    licence: row.licence,
    priceCents: row.priceCents,
    currency: row.currency,
    fileName: row.fileName,
    fileType: row.fileType,
    sizeBytes: row.sizeBytes,
    previewPath: row.previewKey === null ? null : `/assets/${row.id}/preview`,
    downloadCount: row.downloadCount,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}
