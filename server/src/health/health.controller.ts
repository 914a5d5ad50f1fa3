import { Controller, Get } from '@nestjs/common';
import { ApiError } from '@upwell/contract';
import { DataSource } from 'typeorm';
import { Public } from '../http/decorators.js';

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @Public()
  async checkHealth() {
    await this.dataSource.query('SELECT 1').catch(() => {
      throw new ApiError('unavailable');
    });
    return { status: 'ok' };
  }
}
