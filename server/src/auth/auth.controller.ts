import {
  type CodeRequest,
  codeRequestSchema,
  type CodeVerification,
  codeVerificationSchema,
} from '@glowsmith/engine/store/accountRules';
import { type Session, sessionSchema } from '@glowsmith/engine/store/responses';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { AuthService } from './auth.service';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('code')
  @HttpCode(HttpStatus.NO_CONTENT)
  sendCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
    @Ip() clientAddress: string,
  ): Promise<void> {
    return this.auth.sendCode(body, clientAddress);
  }

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  verifyCode(@Body({ schema: codeVerificationSchema }) body: CodeVerification): Promise<Session> {
    return this.auth.verifyCode(body);
  }
}
