import { Controller, Delete, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import type { Language } from '../../../shared/enums';
import { CallerId, OpenTo } from '../auth/access';
import { RequestLanguage } from '../common/language';
import { IdParam } from '../common/payload.pipe';
import { DismissalsService } from './dismissals.service';
import { RecommendationsService } from './recommendations.service';
import { SimilarPerfumesService } from './similar-perfumes.service';

@Controller()
export class RecommendationsController {
  constructor(
    private readonly recommendations: RecommendationsService,
    private readonly dismissals: DismissalsService,
    private readonly similarPerfumes: SimilarPerfumesService,
  ) {}

  @Get('me/recommendations')
  show(@CallerId() memberId: string, @RequestLanguage() language: Language) {
    return this.recommendations.setFor(memberId, language);
  }

  @Put('me/dismissals/:perfumeId')
  @HttpCode(HttpStatus.NO_CONTENT)
  dismiss(@CallerId() memberId: string, @IdParam('perfumeId') perfumeId: string) {
    return this.dismissals.dismiss(memberId, perfumeId);
  }

  @Delete('me/dismissals/:perfumeId')
  @HttpCode(HttpStatus.NO_CONTENT)
  undoDismissal(@CallerId() memberId: string, @IdParam('perfumeId') perfumeId: string) {
    return this.dismissals.undo(memberId, perfumeId);
  }

  @Get('perfumes/:id/similar')
  @OpenTo('guests')
  similar(@IdParam() id: string) {
    return this.similarPerfumes.to(id);
  }
}
