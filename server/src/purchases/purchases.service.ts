import type { Purchase, PurchasePage, StoreSettings } from '@glowsmith/engine/store/responses';
import { Inject, Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';

import { LISTING_SUMMARY_COLUMNS } from '../listings/dto/output/listing.dto';
import { ListingsService } from '../listings/listings.service';
import { SERVER_CONFIG, type ServerConfig } from '../shared/config/config';
import { DatabaseService } from '../shared/database/database.service';
import { accounts, type ListingRow, listings, purchases } from '../shared/database/schema';
import { ApiException } from '../shared/errors/ApiException';
import { type PageQuery, splitPage } from '../shared/pagination';
import { toPurchaseDto } from './dto/output/purchase.dto';
import { RECEIPT_VERIFIER, type ReceiptVerifier } from './ReceiptVerifier';

@Injectable()
export class PurchasesService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    @Inject(RECEIPT_VERIFIER) private readonly verifier: ReceiptVerifier | null,
    private readonly database: DatabaseService,
    private readonly listings: ListingsService,
  ) {}

  getStoreSettings(): StoreSettings {
    return { currency: this.config.currency, acceptsPurchases: this.verifier !== null };
  }

  /** Idempotent: an account that already has the listing gets its existing record. */
  async purchaseListing(
    listingId: string,
    accountId: string,
    receipt: string | undefined,
  ): Promise<Purchase> {
    const visibleListing = await this.listings.getVisibleListing(listingId, accountId);
    const { listing } = visibleListing;
    if (visibleListing.purchase)
      return toPurchaseDto({ ...visibleListing, purchase: visibleListing.purchase });
    if (listing.ownerId === accountId) {
      throw new ApiException('invalidRequest', {
        detail: 'An owner cannot purchase their listing.',
      });
    }

    const payment =
      listing.priceCents === 0
        ? {}
        : { receipt, transactionId: await this.verifyPayment(listing, accountId, receipt) };
    // Unique constraints settle concurrent requests: one row per payment, and per account and listing.
    await this.database.orm
      .insert(purchases)
      .values({ accountId, listingId, ...payment })
      .onConflictDoNothing();

    const { purchase } = await this.listings.getVisibleListing(listingId, accountId);
    if (!purchase) throw new ApiException('receiptAlreadyUsed');
    return toPurchaseDto({ ...visibleListing, purchase });
  }

  /** Throws `purchaseRequired` for an unpurchased paid file. Gets a free one for the account. */
  async authorizeDownload(listingId: string, accountId: string): Promise<ListingRow> {
    const { listing, purchase } = await this.listings.getVisibleListing(listingId, accountId);
    if (listing.ownerId === accountId) return listing;
    if (!purchase && listing.priceCents > 0) throw new ApiException('purchaseRequired');
    const { id: purchaseId } =
      purchase ?? (await this.purchaseListing(listingId, accountId, undefined));
    await this.countFirstDownload(purchaseId, listingId);
    return listing;
  }

  async listPurchases(accountId: string, { cursor, limit }: PageQuery): Promise<PurchasePage> {
    const rows = await this.database.orm
      .select({
        purchase: purchases,
        listing: LISTING_SUMMARY_COLUMNS,
        ownerName: accounts.displayName,
      })
      .from(purchases)
      .innerJoin(listings, eq(listings.id, purchases.listingId))
      .leftJoin(accounts, eq(accounts.id, listings.ownerId))
      .where(
        and(eq(purchases.accountId, accountId), cursor && lt(purchases.sequence, cursor.sequence)),
      )
      .orderBy(desc(purchases.sequence))
      .limit(limit + 1);
    const { pageRows, nextCursor } = splitPage(rows, limit, (row) => row.purchase);
    return { items: pageRows.map(toPurchaseDto), nextCursor };
  }

  /** Returns the id of the transaction that paid for `listing`. */
  private async verifyPayment(
    { id, priceCents, currency }: ListingRow,
    accountId: string,
    receipt: string | undefined,
  ): Promise<string> {
    if (!this.verifier) throw new ApiException('purchasesUnavailable');
    if (!receipt) throw new ApiException('receiptRejected');
    const payment = await this.verifier.verifyReceipt({ receipt, accountId, priceCents, currency });
    if (payment?.listingId !== id) throw new ApiException('receiptRejected');
    return payment.transactionId;
  }

  private async countFirstDownload(purchaseId: string, listingId: string): Promise<void> {
    await this.database.orm.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .update(purchases)
        .set({ firstDownloadedAt: sql`now()` })
        .where(and(eq(purchases.id, purchaseId), isNull(purchases.firstDownloadedAt)));
      if (rowCount === 0) return;
      await transaction
        .update(listings)
        .set({ downloadCount: sql`${listings.downloadCount} + 1` })
        .where(eq(listings.id, listingId));
    });
  }
}
