import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  UseGuards,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';

import { AccountGuard, type AccountRequest, OptionalAccountGuard } from '../guards/account.guard';

export function RequireAccount(): ClassDecorator & MethodDecorator {
  return applyDecorators(UseGuards(AccountGuard), ApiBearerAuth());
}

export function AcceptAccount(): ClassDecorator & MethodDecorator {
  return applyDecorators(UseGuards(OptionalAccountGuard), ApiBearerAuth());
}

/** The signed-in account. Under `AcceptAccount` it is undefined for an anonymous request. */
export const CurrentAccount = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AccountRequest>().account,
);
