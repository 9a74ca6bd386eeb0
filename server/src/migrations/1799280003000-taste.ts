import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Taste1799280003000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE test_answers (
        user_id uuid NOT NULL REFERENCES users,
        question_no smallint NOT NULL CHECK (question_no BETWEEN 1 AND 16),
        choice text NOT NULL CHECK (choice IN ('A', 'B')),
        answered_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, question_no)
      );

      CREATE TABLE collection_items (
        user_id uuid NOT NULL REFERENCES users,
        perfume_id uuid NOT NULL REFERENCES perfumes,
        shelf text NOT NULL CHECK (shelf IN ('owned', 'wishlist', 'tried')),
        added_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, perfume_id)
      );
      CREATE INDEX ON collection_items (perfume_id, user_id);
      CREATE INDEX ON collection_items (user_id, shelf, added_at DESC, perfume_id);

      CREATE TABLE interactions (
        user_id uuid NOT NULL REFERENCES users,
        perfume_id uuid NOT NULL REFERENCES perfumes,
        kind text NOT NULL CHECK (kind IN ('view', 'collect', 'review', 'dismiss')),
        at timestamptz NOT NULL,
        day date GENERATED ALWAYS AS ((at AT TIME ZONE 'UTC')::date) STORED,
        PRIMARY KEY (user_id, kind, perfume_id, day)
      );
      CREATE INDEX ON interactions (at);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE interactions, collection_items, test_answers');
  }
}
