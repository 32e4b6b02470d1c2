export const RECEIPT_VERIFIER = Symbol('RECEIPT_VERIFIER');

export interface ReceiptClaim {
  receipt: string;
  accountId: string;
  priceCents: number;
  currency: string;
}

export interface VerifiedReceipt {
  /** The billing service's id of the payment. It must be equal for every encoding of a receipt. */
  transactionId: string;
  /** The listing that was paid for. */
  listingId: string;
}

/** Checks a receipt with the billing service that issued it. */
export interface ReceiptVerifier {
  /** Returns null unless the receipt proves a payment of the claimed price by the claimed account. */
  verifyReceipt(claim: ReceiptClaim): Promise<VerifiedReceipt | null>;
}
