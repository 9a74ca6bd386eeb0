import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { ReviewReader } from './review-reader';
import { ReviewsController } from './reviews.controller';
import { ReviewsService } from './reviews.service';

@Module({
  imports: [ImagesModule],
  controllers: [ReviewsController],
  providers: [ReviewsService, ReviewReader],
  exports: [ReviewReader],
})
export class ReviewsModule {}
