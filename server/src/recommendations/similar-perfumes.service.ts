import { Injectable } from '@nestjs/common';
import type { Page } from '../../../shared/responses/common';
import type { Perfume } from '../../../shared/responses/perfumes';
import { orNotFound } from '../common/api-error';
import { onlyPage } from '../common/paging';
import { Database } from '../database/database';
import { PerfumeReader } from '../perfumes/perfume-reader';
import { SERVING_MODEL } from '../training/model-store';
import { ServingModel } from './serving-model';

@Injectable()
export class SimilarPerfumesService {
  constructor(
    private readonly database: Database,
    private readonly perfumes: PerfumeReader,
    private readonly model: ServingModel,
  ) {}

  async to(perfumeId: string): Promise<Page<Perfume>> {
    const found = await this.database.first<{ modelId: string | null }>(
      `SELECT (SELECT id FROM ${SERVING_MODEL}) AS "modelId" FROM perfumes WHERE id = $1`,
      [perfumeId],
    );
    await this.model.follow(orNotFound(found, 'perfume').modelId);
    return onlyPage(await this.perfumes.byIds(await this.model.ask('similar', perfumeId)));
  }
}
