import {
  type ChatReply,
  chatReplySchema,
  type ChatRequest,
  chatRequestSchema,
} from '@glowsmith/engine/assistant/chatProtocol';
import { Body, Controller, HttpCode, HttpStatus, Post, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';

import type { AccountRow } from '../shared/database/schema';
import { CurrentAccount, RequireAccount } from '../shared/decorators/account.decorators';
import { AiService } from './ai.service';

@Controller('ai')
@RequireAccount()
export class AiController {
  constructor(private readonly ai: AiService) {}

  @Post('chat')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: chatReplySchema })
  relayTurn(
    @CurrentAccount() account: AccountRow,
    @Body({ schema: chatRequestSchema }) request: ChatRequest,
    @Res({ passthrough: true }) response: Response,
  ): Promise<ChatReply> {
    // The socket is idle during generation, which has its own timeout.
    response.setTimeout(0);
    const disconnection = new AbortController();
    response.once('close', () => disconnection.abort());
    return this.ai.relayTurn(account.id, request, disconnection.signal);
  }
}
