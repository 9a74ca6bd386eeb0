import type { Queries } from '../database/queries';

export async function dropImagesIfUnused(tx: Queries, imageIds: string[]): Promise<void> {
  await tx.rows(
    `DELETE FROM images WHERE id = ANY($1)
       AND NOT EXISTS (SELECT FROM perfumes WHERE image_id = images.id)
       AND NOT EXISTS (SELECT FROM banners WHERE image_id = images.id)`,
    [imageIds],
  );
}
