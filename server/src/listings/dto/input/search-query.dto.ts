import { CATEGORIES } from '@glowsmith/engine/store/listingRules';
import { LISTING_SORT_ORDERS } from '@glowsmith/engine/store/responses';
import { z } from 'zod';

import { pageQuerySchema } from '../../../shared/pagination';

export const searchQuerySchema = pageQuerySchema.extend({
  q: z.string().trim().max(200).default(''),
  /** Empty selects every category. */
  category: z.enum([...CATEGORIES, '']).default(''),
  sort: z.enum(LISTING_SORT_ORDERS).default('newest'),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;
