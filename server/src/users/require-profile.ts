import { orNotFound } from '../common/api-error';
import type { Queries } from '../database/queries';

/** Others see a member only while they have a nickname, and a deleted member has none. */
export async function requireProfile(queries: Queries, viewerId: string | null, userId: string) {
  const member = await queries.first(
    'SELECT id FROM users WHERE id = $2 AND (nickname IS NOT NULL OR id = $1)',
    [viewerId, userId],
  );
  orNotFound(member, 'member');
}
