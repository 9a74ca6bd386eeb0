import type { Member } from '../model/inputs';
import { scoresFromColumn } from '../users/test-result';

export interface MemberRow extends Pick<Member, 'history'> {
  scores: number[] | null;
}

// A hidden review still tells its author's taste, but must not move anybody else's list.
const COUNTED = {
  training: { statuses: `'visible'`, kinds: `'dismiss', 'view'` },
  recommending: { statuses: `'visible', 'hidden'`, kinds: `'dismiss'` },
};

/** Selects a `MemberRow` from `users u`. */
export const memberColumns = (purpose: keyof typeof COUNTED) => `u.axis_scores AS scores, (
  SELECT coalesce(json_object_agg(signal, ids), '{}') FROM (
    SELECT signal, array_agg(DISTINCT perfume_id ORDER BY perfume_id) AS ids FROM (
      SELECT shelf AS signal, perfume_id FROM collection_items WHERE user_id = u.id
      UNION ALL
      SELECT 'rated' || rating, perfume_id FROM reviews
      WHERE user_id = u.id AND status IN (${COUNTED[purpose].statuses})
      UNION ALL
      SELECT kind || 'ed', perfume_id FROM interactions
      WHERE user_id = u.id AND kind IN (${COUNTED[purpose].kinds})
    ) signals GROUP BY signal
  ) lists
) AS history`;

export const memberFromRow = ({ scores, history }: MemberRow): Member => ({
  axisScores: scores && scoresFromColumn(scores),
  history,
});
