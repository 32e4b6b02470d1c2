import { CATEGORIES, LICENCES } from '@glowsmith/engine/store/listingRules';
import { LISTING_FILE_TYPES, LISTING_STATUSES } from '@glowsmith/engine/store/responses';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const isPublished = sql`status = 'published'`;

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});
export type AccountRow = typeof accounts.$inferSelect;

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sign_in_codes_expiry').on(table.expiresAt)],
);

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text().primaryKey(),
    requestCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('rate_limits_expiry').on(table.expiresAt)],
);

export const listings = pgTable(
  'listings',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Creation order, and the tie-breaker of every sort order. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    ownerId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    uploadKey: text(),
    title: text().notNull(),
    description: text().notNull(),
    searchTerms: tsvector().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    licence: text({ enum: LICENCES }).notNull(),
    priceCents: integer().notNull(),
    currency: text().notNull(),
    fileKey: text().notNull(),
    fileName: text().notNull(),
    fileType: text({ enum: LISTING_FILE_TYPES }).notNull(),
    sizeBytes: integer().notNull(),
    entryPaths: text().array().notNull(),
    previewKey: text(),
    downloadCount: integer().notNull().default(0),
    status: text({ enum: LISTING_STATUSES }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    unique('listings_upload_key').on(table.ownerId, table.uploadKey),
    // With fastupdate, every search would scan the index's unsorted list of recent inserts.
    index('listings_search')
      .using('gin', table.searchTerms)
      .with({ fastupdate: false })
      .where(isPublished),
    index('listings_newest').on(table.sequence).where(isPublished),
    index('listings_popular').on(table.downloadCount, table.sequence).where(isPublished),
    index('listings_price').on(table.priceCents, table.sequence).where(isPublished),
    index('listings_category').on(table.category, table.sequence).where(isPublished),
  ],
);
export type ListingRow = typeof listings.$inferSelect;

/** An account's right to a listing's file. A free listing's record has no receipt. */
export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    // The row outlives the account, so that its receipt stays used.
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    listingId: uuid()
      .notNull()
      .references(() => listings.id, { onDelete: 'cascade' }),
    receipt: text(),
    transactionId: text().unique('purchases_transaction'),
    purchasedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    firstDownloadedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    unique('purchases_account_listing').on(table.accountId, table.listingId),
    index('purchases_listing').on(table.listingId),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;
