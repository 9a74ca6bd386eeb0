import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Put, Query } from '@nestjs/common';
import { PageQuery } from '../../../shared/payloads/paging';
import { ShelfPayload, ShelfQuery } from '../../../shared/payloads/taste';
import { CallerId, OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { CollectionService } from './collection.service';

@Controller()
export class CollectionController {
  constructor(private readonly collection: CollectionService) {}

  @Put('collection/:perfumeId')
  @HttpCode(HttpStatus.NO_CONTENT)
  shelve(
    @CallerId() memberId: string,
    @IdParam('perfumeId') perfumeId: string,
    @Body() { shelf }: ShelfPayload,
  ) {
    return this.collection.shelve(memberId, perfumeId, shelf);
  }

  @Delete('collection/:perfumeId')
  @HttpCode(HttpStatus.NO_CONTENT)
  unshelve(@CallerId() memberId: string, @IdParam('perfumeId') perfumeId: string) {
    return this.collection.unshelve(memberId, perfumeId);
  }

  @Get('users/:id/collection')
  @OpenTo('guests')
  list(
    @CallerId() viewerId: string | null,
    @IdParam() userId: string,
    @Query() { page }: PageQuery,
    @Query() { shelf }: ShelfQuery,
  ) {
    return this.collection.list(viewerId, userId, page, shelf);
  }
}
