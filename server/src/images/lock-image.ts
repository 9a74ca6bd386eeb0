import type { Queries } from '../database/queries';

/**
 * Locks image `id` against deletion until `tx` ends, and returns whether it exists. Avatars are
 * excluded, because a reference from a perfume or banner would block the owner's erasure.
 */
export async function lockUnownedImage(tx: Queries, id: string): Promise<boolean> {
  const image = await tx.first(
    'SELECT FROM images WHERE id = $1 AND owner_id IS NULL FOR KEY SHARE',
    [id],
  );
  return image !== undefined;
}
