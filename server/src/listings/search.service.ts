import type { ListingPage, ListingSortOrder } from '@glowsmith/engine/store/responses';
import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, ne, type SQL, sql } from 'drizzle-orm';

import { DatabaseService } from '../shared/database/database.service';
import { accounts, listings } from '../shared/database/schema';
import { type Cursor, type PageQuery, splitPage } from '../shared/pagination';
import type { SearchQuery } from './dto/input/search-query.dto';
import {
  LISTING_SUMMARY_COLUMNS,
  type ListingSummaryRow,
  toListingDto,
} from './dto/output/listing.dto';
import { buildSearchQuery } from './searchTerms';

interface Ordering {
  orderBy: SQL[];
  getSortValue(row: ListingSummaryRow): number;
  selectRowsAfter(cursor: Cursor): SQL;
}

/** Each ordering has a matching index in the schema. */
const ORDERINGS: Record<ListingSortOrder, Ordering> = {
  newest: {
    orderBy: [desc(listings.sequence)],
    getSortValue: () => 0,
    selectRowsAfter: ({ sequence }) => sql`${listings.sequence} < ${sequence}`,
  },
  popular: {
    orderBy: [desc(listings.downloadCount), desc(listings.sequence)],
    getSortValue: (row) => row.downloadCount,
    selectRowsAfter: ({ sortValue, sequence }) =>
      sql`(${listings.downloadCount}, ${listings.sequence}) < (${sortValue}, ${sequence})`,
  },
  price: {
    orderBy: [asc(listings.priceCents), asc(listings.sequence)],
    getSortValue: (row) => row.priceCents,
    selectRowsAfter: ({ sortValue, sequence }) =>
      sql`(${listings.priceCents}, ${listings.sequence}) > (${sortValue}, ${sequence})`,
  },
};

function selectMatchingRows({ q, category }: SearchQuery): SQL | undefined {
  if (q) return sql`${listings.searchTerms} @@ ${buildSearchQuery(q, category)}::tsquery`;
  return category ? eq(listings.category, category) : undefined;
}

@Injectable()
export class SearchService {
  constructor(private readonly database: DatabaseService) {}

  searchListings(query: SearchQuery): Promise<ListingPage> {
    const filter = and(eq(listings.status, 'published'), selectMatchingRows(query));
    return this.readPage(filter, ORDERINGS[query.sort], query);
  }

  /** Returns the owner's drafts and published listings, newest first. */
  listListingsOfOwner(ownerId: string, query: PageQuery): Promise<ListingPage> {
    const filter = and(eq(listings.ownerId, ownerId), ne(listings.status, 'removed'));
    return this.readPage(filter, ORDERINGS.newest, query);
  }

  private async readPage(
    filter: SQL | undefined,
    ordering: Ordering,
    { cursor, limit }: PageQuery,
  ): Promise<ListingPage> {
    const rows = await this.database.orm
      .select({ listing: LISTING_SUMMARY_COLUMNS, ownerName: accounts.displayName })
      .from(listings)
      .leftJoin(accounts, eq(accounts.id, listings.ownerId))
      .where(and(filter, cursor && ordering.selectRowsAfter(cursor)))
      .orderBy(...ordering.orderBy)
      .limit(limit + 1);
    const { pageRows, nextCursor } = splitPage(rows, limit, ({ listing }) => ({
      sortValue: ordering.getSortValue(listing),
      sequence: listing.sequence,
    }));
    return { items: pageRows.map((row) => toListingDto(row.listing, row.ownerName)), nextCursor };
  }
}
