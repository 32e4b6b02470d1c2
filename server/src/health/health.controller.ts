import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { DatabaseService } from '../shared/database/database.service';
import { ApiException } from '../shared/errors/ApiException';

@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  @Get()
  async getHealth(): Promise<{ status: 'ok' }> {
    await this.database.orm.execute(sql`select 1`).catch(() => {
      throw new ApiException('databaseUnavailable');
    });
    return { status: 'ok' };
  }
}
