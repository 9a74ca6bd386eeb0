import { Module } from '@nestjs/common';
import { TasteTestController } from './taste-test.controller';
import { TasteTestService } from './taste-test.service';

@Module({ controllers: [TasteTestController], providers: [TasteTestService] })
export class TasteTestModule {}
