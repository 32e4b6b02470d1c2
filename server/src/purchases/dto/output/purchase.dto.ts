import type { Purchase } from '@glowsmith/engine/store/responses';

import { type ListingSummaryRow, toListingDto } from '../../../listings/dto/output/listing.dto';
import type { PurchaseRow } from '../../../shared/database/schema';

interface JoinedPurchaseRow {
  purchase: PurchaseRow;
  listing: ListingSummaryRow;
  ownerName: string | null;
}

export function toPurchaseDto({ purchase, listing, ownerName }: JoinedPurchaseRow): Purchase {
  return {
    id: purchase.id,
    purchasedAt: purchase.purchasedAt.toISOString(),
    listing: toListingDto(listing, ownerName),
  };
}
