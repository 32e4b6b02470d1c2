/** Pays through the app store of the device. */
export interface Billing {
  /** Resolves to the receipt. Rejects with an `AppError` if the payment fails. */
  buy(listingId: string): Promise<string>;
}
