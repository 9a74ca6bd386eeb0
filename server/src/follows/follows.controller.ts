import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { FollowPayload } from '../../../shared/payloads/community';
import { CallerId, OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { FollowsService } from './follows.service';

@Controller('follows')
@OpenTo('named')
export class FollowsController {
  constructor(private readonly follows: FollowsService) {}

  @Post()
  @HttpCode(HttpStatus.NO_CONTENT)
  follow(@CallerId() memberId: string, @Body() { followeeId }: FollowPayload) {
    return this.follows.follow(memberId, followeeId);
  }

  @Delete(':followeeId')
  @HttpCode(HttpStatus.NO_CONTENT)
  unfollow(@CallerId() memberId: string, @IdParam('followeeId') followeeId: string) {
    return this.follows.unfollow(memberId, followeeId);
  }
}
