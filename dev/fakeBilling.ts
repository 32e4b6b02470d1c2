import { AppError } from '@glowsmith/engine/errors/AppError';

import type { Billing } from '~/services/Billing';

import { createFakeReceipt } from './server/fakeReceipts';

export const FAKE_PAYMENT_QUESTION = 'Test billing: approve this payment?';

/** `isApproved` decides each payment, so that both outcomes can be tried. */
export function createFakeBilling(isApproved: () => Promise<boolean>): Billing {
  return {
    async buy(listingId) {
      if (!(await isApproved())) throw new AppError('store.paymentFailed');
      return createFakeReceipt(listingId);
    },
  };
}
