import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { PerfumeReader } from './perfume-reader';
import { PerfumesController } from './perfumes.controller';
import { PerfumesService } from './perfumes.service';
import { TrendingService } from './trending.service';
import { ViewRecorder } from './view-recorder';

@Module({
  imports: [ImagesModule],
  controllers: [PerfumesController],
  providers: [PerfumeReader, PerfumesService, TrendingService, ViewRecorder],
  exports: [PerfumeReader],
})
export class PerfumesModule {}
