import { Module } from '@nestjs/common';
import { ImagesModule } from '../images/images.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { CommentReader } from './comment-reader';
import { CommentsController } from './comments.controller';
import { CommentsService } from './comments.service';

@Module({
  imports: [ImagesModule, ReviewsModule],
  controllers: [CommentsController],
  providers: [CommentsService, CommentReader],
})
export class CommentsModule {}
