import { createHmac, randomInt } from 'node:crypto';

import {
  type CodeRequest,
  type CodeVerification,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@glowsmith/engine/store/accountRules';
import type { Session } from '@glowsmith/engine/store/responses';
import { Inject, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import { AccountsService } from '../accounts/accounts.service';
import { toAccountDto } from '../accounts/dto/output/account.dto';
import { SERVER_CONFIG, type ServerConfig } from '../shared/config/config';
import { DatabaseService } from '../shared/database/database.service';
import { signInCodes } from '../shared/database/schema';
import { ApiException } from '../shared/errors/ApiException';
import { MailService } from '../shared/services/mail.service';
import { RateLimitService, SECONDS_PER_HOUR } from '../shared/services/rate-limit.service';
import { composeSignInEmail } from './signInEmail';

const MAX_ATTEMPT_COUNT = 5;

@Injectable()
export class AuthService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly database: DatabaseService,
    private readonly rateLimits: RateLimitService,
    private readonly mail: MailService,
    private readonly jwt: JwtService,
    private readonly accounts: AccountsService,
  ) {}

  /** Emails a new code, which replaces any earlier code for `email`. */
  async sendCode({ email, language }: CodeRequest, clientAddress: string): Promise<void> {
    const { codesPerClientPerHour, codesPerEmailPerHour } = this.config;
    await this.rateLimits.countRequest(
      `code-client:${clientAddress}`,
      codesPerClientPerHour,
      SECONDS_PER_HOUR,
    );
    await this.rateLimits.countRequest(
      `code-email:${email}`,
      codesPerEmailPerHour,
      SECONDS_PER_HOUR,
    );

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const columns = {
      codeHash: this.hashCode(email, code),
      attemptCount: 0,
      expiresAt: sql`now() + make_interval(mins => ${SIGN_IN_CODE_LIFETIME_MINUTES})`,
    };
    await this.database.orm.delete(signInCodes).where(lte(signInCodes.expiresAt, sql`now()`));
    await this.database.orm
      .insert(signInCodes)
      .values({ email, ...columns })
      .onConflictDoUpdate({ target: signInCodes.email, set: columns });
    await this.mail.sendMail(email, composeSignInEmail(code, language));
  }

  /** Exchanges a code for a token, and creates the account at its first sign-in. */
  async verifyCode({ email, code }: CodeVerification): Promise<Session> {
    const isAccepted = (await this.countAttempt(email)) && (await this.consumeCode(email, code));
    if (!isAccepted) throw new ApiException('codeRejected');
    const account = await this.accounts.findOrCreateAccount(email);
    return { token: await this.jwt.signAsync({ sub: account.id }), account: toAccountDto(account) };
  }

  /** Returns false if no live code has an attempt left. One statement, so parallel guesses all count. */
  private async countAttempt(email: string): Promise<boolean> {
    const { rowCount } = await this.database.orm
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInCodes.expiresAt, sql`now()`),
        ),
      );
    return rowCount === 1;
  }

  /** Deletes the code if it matches. Of parallel requests with the right code, one gets true. */
  private async consumeCode(email: string, code: string): Promise<boolean> {
    const { rowCount } = await this.database.orm
      .delete(signInCodes)
      .where(
        and(eq(signInCodes.email, email), eq(signInCodes.codeHash, this.hashCode(email, code))),
      );
    return rowCount === 1;
  }

  /** The hash is keyed, because a plain hash of six digits can be reversed by enumeration. */
  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.config.jwtSecret)
      .update(`sign-in code:${email}:${code}`)
      .digest('hex');
  }
}
