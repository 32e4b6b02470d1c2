import type { Account } from '@glowsmith/engine/store/responses';

import type { AccountRow } from '../../../shared/database/schema';

export function toAccountDto({ id, email, displayName }: AccountRow): Account {
  return { id, email, displayName };
}
