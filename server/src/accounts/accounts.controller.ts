import { type AccountUpdate, accountUpdateSchema } from '@glowsmith/engine/store/accountRules';
import { type Account, accountSchema } from '@glowsmith/engine/store/responses';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import type { AccountRow } from '../shared/database/schema';
import { CurrentAccount, RequireAccount } from '../shared/decorators/account.decorators';
import { AccountsService } from './accounts.service';
import { toAccountDto } from './dto/output/account.dto';

@Controller('me')
@RequireAccount()
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: accountSchema })
  getAccount(@CurrentAccount() account: AccountRow): Account {
    return toAccountDto(account);
  }

  @Patch()
  @ApiOkResponse({ standardSchema: accountSchema })
  async updateAccount(
    @CurrentAccount() account: AccountRow,
    @Body({ schema: accountUpdateSchema }) update: AccountUpdate,
  ): Promise<Account> {
    await this.accounts.updateAccount(account.id, update);
    return toAccountDto({ ...account, ...update });
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentAccount() account: AccountRow): Promise<void> {
    return this.accounts.deleteAccount(account.id);
  }
}
