import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { CommentPayload } from '../../../shared/payloads/community';
import { PageQuery } from '../../../shared/payloads/paging';
import { CallerId, OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { CommentReader } from './comment-reader';
import { CommentsService } from './comments.service';

@Controller()
@OpenTo('named')
export class CommentsController {
  constructor(
    private readonly comments: CommentsService,
    private readonly reader: CommentReader,
  ) {}

  @Get('reviews/:id/comments')
  @OpenTo('guests')
  ofReview(
    @CallerId() viewerId: string | null,
    @IdParam() id: string,
    @Query() { page }: PageQuery,
  ) {
    return this.reader.ofReview(viewerId, id, page);
  }

  @Post('comments')
  createComment(@CallerId() memberId: string, @Body() payload: CommentPayload) {
    return this.comments.createComment(memberId, payload);
  }

  @Delete('comments/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  remove(@CallerId() memberId: string, @IdParam() id: string) {
    return this.comments.remove(memberId, id);
  }
}
