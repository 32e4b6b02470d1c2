import { z } from 'zod';

import { CATEGORIES, LICENCES } from './listingRules';

export const LISTING_STATUSES = ['draft', 'published', 'removed'] as const;
export const LISTING_FILE_TYPES = ['glb', 'pack', 'image', 'sound'] as const;
export type ListingFileType = (typeof LISTING_FILE_TYPES)[number];
export const LISTING_SORT_ORDERS = ['newest', 'popular', 'price'] as const;
export type ListingSortOrder = (typeof LISTING_SORT_ORDERS)[number];

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

export const listingSchema = z.object({
  id: z.string(),
  /** Null after the owner deleted their account. */
  ownerId: z.string().nullable(),
  /** Empty if the owner has no display name. */
  ownerName: z.string(),
  title: z.string(),
  description: z.string(),
  category: z.enum(CATEGORIES),
  licence: z.enum(LICENCES),
  priceCents: z.int(),
  /** An ISO 4217 code. */
  currency: z.string(),
  fileName: z.string(),
  fileType: z.enum(LISTING_FILE_TYPES),
  sizeBytes: z.int(),
  /** Relative to the server's address. Needs the bearer token unless the listing is published. */
  previewPath: z.string().nullable(),
  /** The number of accounts, other than the owner, that downloaded the file. */
  downloadCount: z.int(),
  status: z.enum(LISTING_STATUSES),
  createdAt: z.iso.datetime(),
});
export type Listing = z.infer<typeof listingSchema>;

export const listingDetailSchema = listingSchema.extend({
  /** The paths of a resource pack's entries. Empty for other file types. */
  entryPaths: z.array(z.string()),
  /** Whether the requesting account has a Purchase record, free or paid. */
  isPurchased: z.boolean(),
});
export type ListingDetail = z.infer<typeof listingDetailSchema>;

/** Pass `nextCursor` as the `cursor` query parameter. It is null on the last page. */
export const listingPageSchema = z.object({
  items: z.array(listingSchema),
  nextCursor: z.string().nullable(),
});
export type ListingPage = z.infer<typeof listingPageSchema>;

export const purchaseSchema = z.object({
  id: z.string(),
  purchasedAt: z.iso.datetime(),
  listing: listingSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const purchasePageSchema = z.object({
  items: z.array(purchaseSchema),
  nextCursor: z.string().nullable(),
});
export type PurchasePage = z.infer<typeof purchasePageSchema>;

export const storeSettingsSchema = z.object({
  currency: z.string(),
  /** False when the server has no receipt verifier. */
  acceptsPurchases: z.boolean(),
});
export type StoreSettings = z.infer<typeof storeSettingsSchema>;
