import { Injectable } from '@nestjs/common';
import type { DeletionPreview } from '../../../shared/responses/accounts';
import { signInRequired } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { purgeDateOf } from './ledger/ledger-entry';
import { MEMBER_TABLES, TABLE_RULES, USER_COLUMN_RULES } from './rules';

const countOf = (table: 'collection_items' | 'follows' | 'reviews' | 'comments') =>
  `(SELECT count(*)::int FROM ${table} WHERE ${TABLE_RULES[table].rows})`;

const PREVIEW = `${countOf('collection_items')} AS shelved, ${countOf('follows')} AS follows,
  ${countOf('reviews')} AS reviews, ${countOf('comments')} AS comments, iso_time($2) AS "purgeBy"`;

const ACCOUNT_COLUMNS = Object.values(USER_COLUMN_RULES).flatMap(({ exported }) => exported ?? []);

const SECTIONS = MEMBER_TABLES.flatMap(({ table, rows, exported }) =>
  exported === 'never: credentials'
    ? []
    : `'${exported.as}', ARRAY(
        SELECT to_json(item)
        FROM (SELECT ${exported.columns} FROM ${table} WHERE ${exported.rows ?? rows}) item
      )`,
);

const EXPORT = `json_build_object(
  'exportedAt', iso_time($2),
  'account', (SELECT to_json(account) FROM (SELECT ${ACCOUNT_COLUMNS}) account),
  ${SECTIONS}
)::text AS json`;

@Injectable()
export class MemberDataService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  preview(memberId: string): Promise<DeletionPreview> {
    return this.select(PREVIEW, memberId, purgeDateOf(this.clock.now()));
  }

  /** As JSON text, which can run to megabytes and so is never parsed here. */
  async export(memberId: string): Promise<string> {
    return (await this.select<{ json: string }>(EXPORT, memberId, this.clock.now())).json;
  }

  // One statement, so that a deletion meanwhile cannot leave half an answer.
  private async select<Row extends object>(columns: string, memberId: string, time: Date) {
    const row = await this.database.first<Row>(
      `SELECT ${columns} FROM users WHERE id = $1 AND deleted_at IS NULL`,
      [memberId, time],
    );
    if (!row) {
      throw signInRequired();
    }
    return row;
  }
}
