import type { AccountUpdate } from '@glowsmith/engine/store/accountRules';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';

import { ListingsService } from '../listings/listings.service';
import { DatabaseService } from '../shared/database/database.service';
import { type AccountRow, accounts } from '../shared/database/schema';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly listings: ListingsService,
  ) {}

  async findOrCreateAccount(email: string): Promise<AccountRow> {
    // Unlike DO NOTHING, an update makes RETURNING yield the existing row.
    const [account] = await this.database.orm
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning();
    return account;
  }

  async updateAccount(accountId: string, update: AccountUpdate): Promise<void> {
    await this.database.orm.update(accounts).set(update).where(eq(accounts.id, accountId));
  }

  /** Removes the account's listings and invalidates its tokens. Its buyers keep their files. */
  async deleteAccount(accountId: string): Promise<void> {
    await this.listings.removeListingsOfOwner(accountId);
    await this.database.orm.delete(accounts).where(eq(accounts.id, accountId));
  }
}
