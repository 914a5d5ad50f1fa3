import { Controller, Get } from '@nestjs/common';
import { dashboardSchema } from '@upwell/contract';
import type { Viewer } from '../access/viewer.js';
import { CurrentViewer, IdParam, RespondsWith } from '../http/decorators.js';
import { DashboardService } from './dashboard.service.js';

@Controller('questions/:id/dashboard')
export class DashboardController {
  constructor(private readonly dashboard: DashboardService) {}

  @Get()
  @RespondsWith(dashboardSchema)
  getDashboard(@CurrentViewer() viewer: Viewer, @IdParam() questionId: string) {
    return this.dashboard.getDashboard(viewer, questionId);
  }
}
