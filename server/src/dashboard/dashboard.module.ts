import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AnswersModule } from '../answers/answers.module.js';
import { DashboardController } from './dashboard.controller.js';
import { DashboardService } from './dashboard.service.js';

@Module({
  imports: [AccessModule, AnswersModule],
  controllers: [DashboardController],
  providers: [DashboardService],
})
export class DashboardModule {}
