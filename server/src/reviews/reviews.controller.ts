import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { NewReviewPayload, ReviewPayload } from '../../../shared/payloads/community';
import { PageQuery } from '../../../shared/payloads/paging';
import { CallerId, OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { ReviewReader } from './review-reader';
import { ReviewsService } from './reviews.service';

@Controller()
@OpenTo('named')
export class ReviewsController {
  constructor(
    private readonly reviews: ReviewsService,
    private readonly reader: ReviewReader,
  ) {}

  @Get('perfumes/:id/reviews')
  @OpenTo('guests')
  ofPerfume(
    @CallerId() viewerId: string | null,
    @IdParam() id: string,
    @Query() { page }: PageQuery,
  ) {
    return this.reader.ofPerfume(viewerId, id, page);
  }

  @Get('users/:id/reviews')
  @OpenTo('guests')
  ofUser(@CallerId() viewerId: string | null, @IdParam() id: string, @Query() { page }: PageQuery) {
    return this.reader.ofUser(viewerId, id, page);
  }

  @Get('reviews/:id')
  @OpenTo('guests')
  show(@CallerId() viewerId: string | null, @IdParam() id: string) {
    return this.reader.find(viewerId, id);
  }

  @Post('reviews')
  createReview(@CallerId() memberId: string, @Body() payload: NewReviewPayload) {
    return this.reviews.createReview(memberId, payload);
  }

  @Put('reviews/:id')
  updateReview(
    @CallerId() memberId: string,
    @IdParam() id: string,
    @Body() payload: ReviewPayload,
  ) {
    return this.reviews.updateReview(memberId, id, payload);
  }

  @Delete('reviews/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  remove(@CallerId() memberId: string, @IdParam() id: string) {
    return this.reviews.remove(memberId, id);
  }
}
