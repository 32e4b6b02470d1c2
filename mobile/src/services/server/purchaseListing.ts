import { AppError, hasErrorCode } from '@glowsmith/engine/errors/AppError';
import { storeSettingsSchema } from '@glowsmith/engine/store/responses';

import type { DeviceServices } from '../DeviceServices';
import { ENDPOINTS } from './endpoints';
import type { ServerClient } from './ServerClient';

/** Pays for a listing. A receipt is kept until the server answers, so a retry never pays twice. */
export async function purchaseListing(
  client: ServerClient,
  { billing, secureStore }: Pick<DeviceServices, 'billing' | 'secureStore'>,
  listingId: string,
): Promise<void> {
  if (!billing) throw new AppError('server.purchasesUnavailable');
  const { acceptsPurchases } = await client.request(storeSettingsSchema, {
    url: ENDPOINTS.storeSettings,
  });
  if (!acceptsPurchases) throw new AppError('server.purchasesUnavailable');

  const receiptKey = `receipt.${listingId}`;
  const receipt = (await secureStore.getItem(receiptKey)) ?? (await billing.buy(listingId));
  await secureStore.setItem(receiptKey, receipt);
  try {
    await client.send({ method: 'POST', url: ENDPOINTS.purchase(listingId), data: { receipt } });
    await secureStore.removeItem(receiptKey);
  } catch (error) {
    const isFinal =
      hasErrorCode(error, 'server.receiptRejected') ||
      hasErrorCode(error, 'server.receiptAlreadyUsed');
    if (isFinal) await secureStore.removeItem(receiptKey);
    throw error;
  }
}
