import type { InteractionKind } from '../../../shared/enums';
import type { Queries } from '../database/queries';

interface Interaction {
  memberId: string;
  perfumeId: string;
  kind: InteractionKind;
  at: Date;
}

/** Each kind counts at most once per member, perfume and UTC day. */
export async function recordInteraction(
  tx: Queries,
  { memberId, perfumeId, kind, at }: Interaction,
) {
  await tx.rows(
    `INSERT INTO interactions (user_id, perfume_id, kind, at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [memberId, perfumeId, kind, at],
  );
}
