import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';

import { DatabaseService } from '../database/database.service';
import { type AccountRow, accounts } from '../database/schema';
import { ApiException } from '../errors/ApiException';

export interface AccountRequest extends Request {
  account?: AccountRow;
}

/** Sets `request.account` from the bearer token. Admits no token, but refuses an invalid one. */
@Injectable()
export class OptionalAccountGuard implements CanActivate {
  constructor(
    private readonly jwt: JwtService,
    private readonly database: DatabaseService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<AccountRequest>();
    const { authorization } = request.headers;
    if (authorization)
      request.account = await this.getAccount(authorization.replace(/^Bearer /i, ''));
    return true;
  }

  private async getAccount(token: string): Promise<AccountRow> {
    const { sub: accountId } = await this.jwt.verifyAsync<{ sub: string }>(token).catch(() => {
      throw new ApiException('signInRequired');
    });
    const [account] = await this.database.orm
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId));
    if (!account) throw new ApiException('signInRequired');
    return account;
  }
}

/** Admits only a request with a valid bearer token. */
@Injectable()
export class AccountGuard extends OptionalAccountGuard {
  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<Request>();
    if (!request.headers.authorization) throw new ApiException('signInRequired');
    return super.canActivate(context);
  }
}
