import 'reflect-metadata';

import { MAX_CHAT_REQUEST_BYTES } from '@glowsmith/engine/assistant/chatProtocol';
import type { LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

import { AppModule } from './app.module';
import { ApiExceptionFilter } from './shared/errors/api-exception.filter';
import { createValidationPipe } from './shared/errors/createValidationPipe';
import { logRequest } from './shared/logRequest';
import type { ServerDependencies } from './shared/shared.module';

const STALL_TIMEOUT_MILLISECONDS = 60_000;

export interface ServerOptions extends ServerDependencies {
  logger: LoggerService;
}

/** Migrates the database and listens. `close()` on the result lets running requests finish. */
export async function startServer(options: ServerOptions): Promise<NestExpressApplication> {
  const { config, logger } = options;
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
    logger,
    bodyParser: false,
    abortOnError: false,
    return503OnClosing: true,
  });
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);
  app.use(logRequest);
  app.enableCors({ origin: config.corsOrigins, maxAge: 3600 });
  // A chat request is the largest JSON body of any route.
  app.useBodyParser('json', { limit: MAX_CHAT_REQUEST_BYTES });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ApiExceptionFilter());

  const description = new DocumentBuilder().setTitle('Glowsmith API').addBearerAuth().build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, description));

  // An upload over a slow connection may take any total time, but may not stall.
  app.getHttpServer().requestTimeout = 0;
  app.getHttpServer().setTimeout(STALL_TIMEOUT_MILLISECONDS);

  await app.listen(config.port, config.host);
  return app;
}
