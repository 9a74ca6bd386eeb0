import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Deletions1799280007000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      -- A row for each ledger entry that has been carried out.
      CREATE TABLE deletions (
        receipt_hash text COLLATE "C" PRIMARY KEY,
        user_id uuid REFERENCES users ON DELETE SET NULL,
        erase_posts_now boolean NOT NULL,
        purge_by timestamptz NOT NULL,
        -- The first generation of models that never saw the member. Null once all is purged.
        awaited_generation integer,
        CHECK (user_id IS NULL OR awaited_generation IS NOT NULL)
      );
      CREATE INDEX ON deletions (user_id) WHERE user_id IS NOT NULL;
      CREATE INDEX ON deletions (purge_by) WHERE awaited_generation IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE deletions');
  }
}
