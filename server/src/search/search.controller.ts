import { Controller, Get, Query } from '@nestjs/common';
import { PageQuery } from '../../../shared/payloads/paging';
import { LookupQuery, PerfumeFilter } from '../../../shared/payloads/search';
import { OpenTo } from '../auth/access';
import { SearchService } from './search.service';

@Controller()
@OpenTo('guests')
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get('perfumes')
  perfumes(@Query() filter: PerfumeFilter, @Query() { page }: PageQuery) {
    return this.search.perfumes(filter, page);
  }

  @Get('brands')
  brands(@Query() query: LookupQuery, @Query() { page }: PageQuery) {
    return this.search.brands(query, page);
  }

  @Get('notes')
  notes(@Query() query: LookupQuery, @Query() { page }: PageQuery) {
    return this.search.notes(query, page);
  }
}
