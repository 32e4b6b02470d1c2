import { fileURLToPath } from 'node:url';

import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { SERVER_CONFIG, type ServerConfig } from '../config/config';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../drizzle', import.meta.url));

@Injectable()
export class DatabaseService implements OnModuleInit, OnApplicationShutdown {
  readonly orm: NodePgDatabase;
  private readonly pool: pg.Pool;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.pool = new pg.Pool({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: 5000,
    });
    // Without a listener, a database restart would end the process.
    this.pool.on('error', (error) => this.logger.warn(`Idle connection lost: ${error.message}`));
    this.orm = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** Applies pending migrations. The advisory lock serializes instances that start together. */
  async onModuleInit(): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('glowsmith migrations'))`);
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
      // Destroying the connection releases the lock.
      client.release(true);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
