import { Controller, Get } from '@nestjs/common';
import { OpenTo } from '../auth/access';
import { Database } from '../database/database';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @OpenTo('anonymous')
  async check() {
    await this.database.rows('SELECT 1');
    return { status: 'ok' };
  }
}
