const RECEIPT_PATTERN = /^fake-receipt:([\w-]+):(\w+)$/;

/** What the fake billing returns for a successful payment. Each call is a new transaction. */
export function createFakeReceipt(listingId: string): string {
  return `fake-receipt:${listingId}:${Date.now()}${Math.random().toString(36).slice(2)}`;
}

/** A `ReceiptVerifier` that accepts the receipts of `createFakeReceipt`. */
export const fakeReceiptVerifier = {
  async verifyReceipt({
    receipt,
  }: {
    receipt: string;
  }): Promise<{ listingId: string; transactionId: string } | null> {
    const match = RECEIPT_PATTERN.exec(receipt);
    return match && { listingId: match[1], transactionId: match[2] };
  },
};
