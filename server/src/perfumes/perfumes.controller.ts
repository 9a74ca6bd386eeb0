import { Controller, Get } from '@nestjs/common';
import { CallerId, OpenTo } from '../auth/access';
import { IdParam } from '../common/payload.pipe';
import { PerfumesService } from './perfumes.service';
import { TrendingService } from './trending.service';

@Controller('perfumes')
@OpenTo('guests')
export class PerfumesController {
  constructor(
    private readonly perfumes: PerfumesService,
    private readonly trending: TrendingService,
  ) {}

  @Get('trending')
  listTrending() {
    return this.trending.list();
  }

  @Get(':id')
  show(@IdParam() id: string, @CallerId() memberId: string | null) {
    return this.perfumes.view(id, memberId);
  }
}
