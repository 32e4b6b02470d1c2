import {
  MAX_LISTING_FILE_BYTES,
  MAX_PREVIEW_FILE_BYTES,
} from '@glowsmith/engine/store/listingRules';
import { type CanActivate, type ExecutionContext, Inject, Injectable } from '@nestjs/common';

import { SERVER_CONFIG, type ServerConfig } from '../shared/config/config';
import { ApiException } from '../shared/errors/ApiException';
import type { AccountRequest } from '../shared/guards/account.guard';
import { RateLimitService, SECONDS_PER_HOUR } from '../shared/services/rate-limit.service';

const MAX_TEXT_FIELD_BYTES = 64 * 1024;
const MAX_BODY_BYTES = MAX_LISTING_FILE_BYTES + MAX_PREVIEW_FILE_BYTES + MAX_TEXT_FIELD_BYTES;

/** Refuses an upload by its declared size and the account's rate, before the body is read. */
@Injectable()
export class UploadLimitGuard implements CanActivate {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly rateLimits: RateLimitService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { headers, account } = context.switchToHttp().getRequest<AccountRequest>();
    if (!account) throw new ApiException('signInRequired');
    if (Number(headers['content-length']) > MAX_BODY_BYTES)
      throw new ApiException('requestTooLarge');
    await this.rateLimits.countRequest(
      `upload:${account.id}`,
      this.config.uploadsPerAccountPerHour,
      SECONDS_PER_HOUR,
    );
    return true;
  }
}
