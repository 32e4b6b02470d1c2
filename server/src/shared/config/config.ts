import { resolve } from 'node:path';

import { CHAT_TIMEOUT_SECONDS } from '@glowsmith/engine/assistant/chatProtocol';
import convict from 'convict';

export const SERVER_CONFIG = Symbol('SERVER_CONFIG');

/** docs/server.md describes each setting. */
export interface ServerConfig {
  host: string;
  port: number;
  databaseUrl: string;
  storageDirectory: string;
  jwtSecret: string;
  smtpUrl: string;
  mailFrom: string;
  corsOrigins: string[];
  trustedProxyCount: number;
  currency: string;
  codesPerEmailPerHour: number;
  codesPerClientPerHour: number;
  uploadsPerAccountPerHour: number;
  aiRequestsPerMinute: number;
  aiTimeoutSeconds: number;
  aiAllowedHosts: string[];
}

function declareText(env: string, pattern: RegExp, expectation: string): convict.SchemaObj<string> {
  return {
    env,
    default: '',
    // Keeps the rejected value, which may hold a password, out of the error message.
    sensitive: true,
    format: (value: string) => {
      if (!pattern.test(value)) throw new Error(`${env} must be ${expectation}`);
    },
  };
}

const CONFIG_SCHEMA: convict.Schema<ServerConfig> = {
  host: { env: 'HOST', format: String, default: '0.0.0.0' },
  port: { env: 'PORT', format: 'port', default: 3000 },
  databaseUrl: declareText('DATABASE_URL', /^postgres(ql)?:\/\//, 'a postgres:// URL'),
  storageDirectory: declareText('STORAGE_DIRECTORY', /./, 'the path of a directory'),
  jwtSecret: declareText('JWT_SECRET', /.{32}/, 'at least 32 characters long'),
  smtpUrl: declareText('SMTP_URL', /^smtps?:\/\/./, 'an smtp:// or smtps:// URL'),
  mailFrom: declareText('MAIL_FROM', /.@./, 'an email address'),
  corsOrigins: { env: 'CORS_ORIGINS', format: Array, default: [] },
  trustedProxyCount: { env: 'TRUSTED_PROXY_COUNT', format: 'nat', default: 0 },
  currency: { ...declareText('STORE_CURRENCY', /^[A-Z]{3}$/, 'an ISO 4217 code'), default: 'USD' },
  codesPerEmailPerHour: { env: 'CODES_PER_EMAIL_PER_HOUR', format: 'nat', default: 5 },
  codesPerClientPerHour: { env: 'CODES_PER_CLIENT_PER_HOUR', format: 'nat', default: 60 },
  uploadsPerAccountPerHour: { env: 'UPLOADS_PER_ACCOUNT_PER_HOUR', format: 'nat', default: 30 },
  aiRequestsPerMinute: { env: 'AI_REQUESTS_PER_MINUTE', format: 'nat', default: 30 },
  aiTimeoutSeconds: { env: 'AI_TIMEOUT_SECONDS', format: 'nat', default: CHAT_TIMEOUT_SECONDS },
  aiAllowedHosts: { env: 'AI_ALLOWED_HOSTS', format: Array, default: [] },
};

function normalizeList(items: string[]): string[] {
  return items.map((item) => item.trim().toLowerCase().replace(/\/$/, '')).filter(Boolean);
}

/** Throws one error that names every missing or invalid setting in `environment`. */
export function loadConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const config = convict(CONFIG_SCHEMA, { env: environment, args: [] }).validate().getProperties();
  return {
    ...config,
    storageDirectory: resolve(config.storageDirectory),
    corsOrigins: normalizeList(config.corsOrigins),
    aiAllowedHosts: normalizeList(config.aiAllowedHosts),
  };
}
