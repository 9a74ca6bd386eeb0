import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { ConfirmationMail } from './confirmation-mail';
import { DeletionController } from './deletion.controller';
import { DeletionService } from './deletion.service';
import { DeletionWorker } from './deletion.worker';
import { Ledger } from './ledger/ledger';
import { MemberDataService } from './member-data.service';
import { PurgeService } from './purge.service';
import { ReplayService } from './replay.service';
import { PagesController } from './web/pages.controller';

@Module({
  imports: [AuthModule],
  controllers: [DeletionController, PagesController],
  providers: [
    ConfirmationMail,
    DeletionService,
    DeletionWorker,
    Ledger,
    MemberDataService,
    PurgeService,
    ReplayService,
  ],
})
export class DeletionModule {}
