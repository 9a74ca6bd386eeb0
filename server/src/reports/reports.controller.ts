import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ReportQueueQuery } from '../../../shared/payloads/admin';
import { PostTarget, ReportPayload } from '../../../shared/payloads/community';
import { CallerId, OpenTo } from '../auth/access';
import { ReportQueueReader } from './report-queue-reader';
import { ReportsService } from './reports.service';

@Controller()
@OpenTo('moderators')
export class ReportsController {
  constructor(
    private readonly reports: ReportsService,
    private readonly queue: ReportQueueReader,
  ) {}

  @Post('reports')
  @OpenTo('named')
  @HttpCode(HttpStatus.NO_CONTENT)
  report(@CallerId() memberId: string, @Body() report: ReportPayload) {
    return this.reports.report(memberId, report);
  }

  @Get('admin/reports')
  listPosts(@Query() query: ReportQueueQuery) {
    return this.queue.listPosts(query);
  }

  @Post('admin/reports/hide')
  @HttpCode(HttpStatus.NO_CONTENT)
  hide(@CallerId() moderatorId: string, @Body() target: PostTarget) {
    return this.reports.decide(moderatorId, target, 'hidden');
  }

  @Post('admin/reports/restore')
  @HttpCode(HttpStatus.NO_CONTENT)
  restore(@CallerId() moderatorId: string, @Body() target: PostTarget) {
    return this.reports.decide(moderatorId, target, 'visible');
  }
}
