import { Module } from '@nestjs/common';
import { PerfumesModule } from '../perfumes/perfumes.module';
import { Trainer } from '../training/trainer';
import { DismissalsService } from './dismissals.service';
import { RecommendationsController } from './recommendations.controller';
import { RecommendationsService } from './recommendations.service';
import { ServingModel } from './serving-model';
import { SimilarPerfumesService } from './similar-perfumes.service';

@Module({
  imports: [PerfumesModule],
  controllers: [RecommendationsController],
  providers: [
    RecommendationsService,
    DismissalsService,
    SimilarPerfumesService,
    ServingModel,
    Trainer,
  ],
})
export class RecommendationsModule {}
