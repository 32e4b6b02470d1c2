import { lookup } from 'node:dns/promises';

import { type DynamicModule, Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';

import { HOST_RESOLVER, type HostResolver } from '../ai/publicAddresses';
import { RECEIPT_VERIFIER, type ReceiptVerifier } from '../purchases/ReceiptVerifier';
import { SERVER_CONFIG, type ServerConfig } from './config/config';
import { DatabaseService } from './database/database.service';
import { MailService } from './services/mail.service';
import { RateLimitService } from './services/rate-limit.service';
import { StorageService } from './services/storage.service';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  config: ServerConfig;
  /** Without one, every paid purchase is refused. */
  receiptVerifier?: ReceiptVerifier;
  /** Resolves the host names of AI providers. The default is the system resolver. */
  resolveHost?: HostResolver;
}

@Module({})
export class SharedModule {
  static register({
    config,
    receiptVerifier,
    resolveHost = (hostname) => lookup(hostname, { all: true }),
  }: ServerDependencies): DynamicModule {
    const providers = [
      { provide: SERVER_CONFIG, useValue: config },
      { provide: RECEIPT_VERIFIER, useValue: receiptVerifier ?? null },
      { provide: HOST_RESOLVER, useValue: resolveHost },
      DatabaseService,
      MailService,
      RateLimitService,
      StorageService,
    ];
    const jwtModule = JwtModule.register({
      secret: config.jwtSecret,
      signOptions: { algorithm: 'HS256', expiresIn: '30d' },
      verifyOptions: { algorithms: ['HS256'] },
    });
    return {
      module: SharedModule,
      global: true,
      imports: [jwtModule],
      providers,
      exports: [...providers, JwtModule],
    };
  }
}
