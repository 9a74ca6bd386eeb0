import { DAY } from '../../../shared/durations';
import { signInRequired } from '../common/api-error';
import { shifted } from '../common/clock';
import type { Queries } from '../database/queries';
import { memberColumns, type MemberRow } from '../training/member-columns';
import { SERVING_MODEL } from '../training/model-store';
import type { Place } from './places';

/** All that a set is made from, with the member's set if it is still valid. */
export interface SetBasis extends MemberRow {
  modelId: string | null;
  catalogueVersion: number;
  places: Place[];
  createdAt: Date;
}

const READ_BASIS = `
  SELECT ${memberColumns('recommending')},
    serving.id AS "modelId", coalesce(serving.catalogue_version, 0) AS "catalogueVersion",
    coalesce(s.picks, '[]') AS places, coalesce(s.created_at, $2) AS "createdAt"
  FROM users u
  LEFT JOIN ${SERVING_MODEL} ON true
  LEFT JOIN recommendation_sets s ON s.user_id = u.id AND s.created_at > $3
    AND s.catalogue_version >= coalesce(serving.catalogue_version, 0)
  WHERE u.id = $1 AND u.deleted_at IS NULL`;

export async function readBasis(queries: Queries, memberId: string, now: Date): Promise<SetBasis> {
  const basis = await queries.first<SetBasis>(READ_BASIS, [memberId, now, shifted(now, -DAY)]);
  if (!basis) {
    throw signInRequired();
  }
  return basis;
}

export async function saveSet(tx: Queries, memberId: string, set: SetBasis): Promise<void> {
  await tx.rows(
    `INSERT INTO recommendation_sets (user_id, picks, catalogue_version, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET picks = $2, catalogue_version = $3, created_at = $4`,
    [memberId, JSON.stringify(set.places), set.catalogueVersion, set.createdAt],
  );
}

export async function endSet(tx: Queries, memberId: string): Promise<void> {
  await tx.rows('DELETE FROM recommendation_sets WHERE user_id = $1', [memberId]);
}
