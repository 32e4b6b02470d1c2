import type { ListingUpdate } from '@glowsmith/engine/store/listingRules';
import type { ListingDetail } from '@glowsmith/engine/store/responses';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';

import { SERVER_CONFIG, type ServerConfig } from '../shared/config/config';
import { DatabaseService } from '../shared/database/database.service';
import {
  accounts,
  type ListingRow,
  listings,
  type PurchaseRow,
  purchases,
} from '../shared/database/schema';
import { ApiException } from '../shared/errors/ApiException';
import { StorageService } from '../shared/services/storage.service';
import { toListingDto } from './dto/output/listing.dto';
import { buildSearchVector } from './searchTerms';

export interface VisibleListing {
  listing: ListingRow;
  ownerName: string | null;
  /** The viewer's purchase of the listing. */
  purchase: PurchaseRow | null;
}

@Injectable()
export class ListingsService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly database: DatabaseService,
    private readonly storage: StorageService,
  ) {}

  /**
   * The one visibility rule: anyone sees a published listing, the owner sees a draft, and buyers
   * see a removed listing. Throws `notFound` otherwise. `viewerId` is undefined when anonymous.
   */
  async getVisibleListing(
    listingId: string,
    viewerId: string | undefined,
  ): Promise<VisibleListing> {
    const isViewersPurchase = viewerId ? eq(purchases.accountId, viewerId) : sql`false`;
    const [row] = await this.database.orm
      .select({ listing: listings, ownerName: accounts.displayName, purchase: purchases })
      .from(listings)
      .leftJoin(accounts, eq(accounts.id, listings.ownerId))
      .leftJoin(purchases, and(eq(purchases.listingId, listings.id), isViewersPurchase))
      .where(eq(listings.id, listingId));
    if (!row) throw new ApiException('notFound');
    const isVisibleByStatus = {
      published: true,
      draft: row.listing.ownerId === viewerId,
      removed: row.purchase !== null,
    };
    if (!isVisibleByStatus[row.listing.status]) throw new ApiException('notFound');
    return row;
  }

  async getListingDetail(listingId: string, viewerId: string | undefined): Promise<ListingDetail> {
    const { listing, ownerName, purchase } = await this.getVisibleListing(listingId, viewerId);
    return {
      ...toListingDto(listing, ownerName),
      entryPaths: listing.entryPaths,
      isPurchased: purchase !== null,
    };
  }

  async updateListing(listingId: string, accountId: string, update: ListingUpdate): Promise<void> {
    const listing = await this.getOwnListing(listingId, accountId);
    const { price, ...columns } = update;
    await this.database.orm
      .update(listings)
      .set({
        ...columns,
        ...(price !== undefined && { priceCents: price, currency: this.config.currency }),
        searchTerms: buildSearchVector({ ...listing, ...columns }),
      })
      // The status condition keeps an edit from republishing a listing that was just removed.
      .where(and(eq(listings.id, listingId), eq(listings.status, listing.status)));
  }

  async removeOwnListing(listingId: string, accountId: string): Promise<void> {
    await this.getOwnListing(listingId, accountId);
    await this.removeListing(listingId);
  }

  async removeListingsOfOwner(ownerId: string): Promise<void> {
    const rows = await this.database.orm
      .select({ id: listings.id })
      .from(listings)
      .where(eq(listings.ownerId, ownerId));
    for (const { id } of rows) await this.removeListing(id);
  }

  private async getOwnListing(listingId: string, accountId: string): Promise<ListingRow> {
    const { listing } = await this.getVisibleListing(listingId, accountId);
    if (listing.ownerId !== accountId) throw new ApiException('notOwner');
    return listing;
  }

  /** Hides a listing that has buyers. Deletes any other, with its files. */
  private async removeListing(listingId: string): Promise<void> {
    const isListing = eq(listings.id, listingId);
    const deletedRows = await this.database.orm.transaction(async (transaction) => {
      // The row lock conflicts with the foreign key check of a concurrent purchase.
      await transaction.select({ id: listings.id }).from(listings).where(isListing).for('update');
      const purchaseCount = await transaction.$count(purchases, eq(purchases.listingId, listingId));
      if (purchaseCount === 0) return transaction.delete(listings).where(isListing).returning();
      await transaction
        .update(listings)
        .set({ status: 'removed', uploadKey: null })
        .where(isListing);
      return [];
    });
    await this.storage.deleteFiles(deletedRows.flatMap((row) => [row.fileKey, row.previewKey]));
  }
}
