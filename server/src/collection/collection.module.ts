import { Module } from '@nestjs/common';
import { PerfumesModule } from '../perfumes/perfumes.module';
import { CollectionController } from './collection.controller';
import { CollectionService } from './collection.service';

@Module({
  imports: [PerfumesModule],
  controllers: [CollectionController],
  providers: [CollectionService],
})
export class CollectionModule {}
