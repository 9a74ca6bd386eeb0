import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { ReportQueueReader } from './report-queue-reader';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [ImagesModule],
  controllers: [ReportsController],
  providers: [ReportsService, ReportQueueReader],
})
export class ReportsModule {}
