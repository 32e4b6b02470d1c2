import { z } from 'zod';

/** A free listing needs no receipt, and no body. */
export const purchaseRequestSchema = z
  .object({
    receipt: z
      .string()
      .max(64 * 1024)
      .regex(/^[^\0]+$/)
      .optional(),
  })
  .default({});
export type PurchaseRequest = z.output<typeof purchaseRequestSchema>;
