import { Param, ParseUUIDPipe } from '@nestjs/common';

import { ApiException } from '../errors/ApiException';

/** The route's `:id`. A value that is not a UUID gives `notFound`, like an unknown one. */
export function ListingId(): ParameterDecorator {
  return Param('id', new ParseUUIDPipe({ exceptionFactory: () => new ApiException('notFound') }));
}
