import { Injectable, Logger } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { type Language, SHELVES } from '../../../shared/enums';
import { RECOMMENDATION_COUNT } from '../../../shared/limits';
import type { RecommendationSet } from '../../../shared/responses/perfumes';
import { testRequired } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { PerfumeReader } from '../perfumes/perfume-reader';
import { memberFromRow } from '../training/member-columns';
import { Curator, requestPicks } from './curator';
import { type Place, refilled, standingPicks, withUndoneDismissals } from './places';
import { formatReason, type ReasonEvidence } from './reasons/format-reason';
import { ServingModel } from './serving-model';
import { readBasis, saveSet, type SetBasis } from './set-store';

/** After this many, a member who keeps changing their shelves gets a set that is not kept. */
const ATTEMPTS = 3;

interface Choice {
  picks: { perfumeId: string; evidence: ReasonEvidence }[];
  /** Missing for a reused set, and for the fallback, which is not kept. */
  placesToSave?: Place[];
}

@Injectable()
export class RecommendationsService {
  private readonly logger = new Logger(RecommendationsService.name);

  constructor(
    private readonly database: Database,
    private readonly perfumes: PerfumeReader,
    private readonly model: ServingModel,
    private readonly curator: Curator,
    private readonly clock: Clock,
  ) {}

  async setFor(memberId: string, language: Language): Promise<RecommendationSet> {
    const now = this.clock.now();
    for (let attempt = 1; ; attempt++) {
      const basis = await readBasis(this.database, memberId, now);
      if (!basis.scores) {
        throw testRequired();
      }
      const { picks, placesToSave } = await this.choose(basis);
      const isSettled =
        !placesToSave || (await this.saveUnlessChanged(memberId, now, basis, placesToSave));
      if (isSettled || attempt === ATTEMPTS) {
        return this.buildResponse(picks, basis, language);
      }
    }
  }

  private async choose(basis: SetBasis): Promise<Choice> {
    const member = memberFromRow(basis);
    const places = withUndoneDismissals(member, basis.places);
    const kept = standingPicks(member, places);
    if (kept.length === RECOMMENDATION_COUNT) {
      return { picks: kept };
    }

    await this.model.follow(basis.modelId);
    const { candidateIds, closest } = await this.model.ask('nearest', member);
    try {
      const added = await requestPicks(this.curator, { member, candidateIds, kept }, this.model);
      const placesToSave = refilled(member, places, added);
      return { picks: standingPicks(member, placesToSave), placesToSave };
    } catch (error) {
      this.logger.error('The model failed to pick, so the nearest perfumes were served', error);
      return {
        picks: closest.map(({ perfumeId, noteIds }) => ({
          perfumeId,
          evidence: { kind: 'similarity', noteIds },
        })),
      };
    }
  }

  /** A parallel request's set counts as a change too, so all of them end up with the first. */
  private saveUnlessChanged(memberId: string, now: Date, basis: SetBasis, places: Place[]) {
    return this.database.asMember(memberId, async tx => {
      const isUnchanged = isDeepStrictEqual(basis, await readBasis(tx, memberId, now));
      if (isUnchanged) {
        await saveSet(tx, memberId, { ...basis, places });
      }
      return isUnchanged;
    });
  }

  private async buildResponse(
    picks: Choice['picks'],
    { history, createdAt }: SetBasis,
    language: Language,
  ): Promise<RecommendationSet> {
    const citedIds = picks.flatMap(({ evidence }) =>
      'favourite' in evidence ? evidence.favourite.perfumeId : [],
    );
    const perfumes = await this.perfumes.byIds([
      ...picks.map(pick => pick.perfumeId),
      ...new Set(citedIds),
    ]);
    const getPerfumeName = (id: string) => perfumes.find(perfume => perfume.id === id)?.name;
    const items = picks.map(({ perfumeId, evidence }, index) => ({
      perfumeId,
      reason: formatReason(evidence, { language, index, getPerfumeName }),
      perfume: perfumes[index],
      shelf: SHELVES.find(shelf => history[shelf]?.includes(perfumeId)) ?? null,
    }));
    return { items, createdAt: createdAt.toISOString() };
  }
}
