import type { MigrationInterface, QueryRunner } from 'typeorm';

// Deferred, so that the shared row is locked only while a transaction commits.
const markChange = (subject: string, table: string, events: string) => `
  CREATE CONSTRAINT TRIGGER mark_change AFTER ${events} ON ${table}
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION mark_change('${subject}')`;

const SEARCHED_COLUMNS = 'brand_id, name, note_ids, moods, gender_lean, discontinued, popularity';

export class Search1799280006000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      -- Tells every API process, at its next request, that what it holds in memory is out of date.
      CREATE TABLE last_changes (subject text PRIMARY KEY, at timestamptz NOT NULL DEFAULT now());
      INSERT INTO last_changes (subject) VALUES ('catalogue'), ('deleted members');

      CREATE FUNCTION mark_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        UPDATE last_changes SET at = now() WHERE subject = TG_ARGV[0] AND at <> now();
        RETURN NULL;
      END $$;
      ${markChange('catalogue', 'perfumes', `INSERT OR DELETE OR UPDATE OF ${SEARCHED_COLUMNS}`)};
      ${markChange('catalogue', 'brands', 'INSERT OR DELETE OR UPDATE')};
      ${markChange('catalogue', 'notes', 'INSERT OR DELETE OR UPDATE')};
      ${markChange('deleted members', 'users', 'UPDATE OF deleted_at')};

      CREATE INDEX perfumes_best_known ON perfumes (popularity DESC, id);
      CREATE INDEX users_by_scores ON users (axis_scores, id) WHERE nickname IS NOT NULL AND deleted_at IS NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX perfumes_best_known, users_by_scores;
      DROP FUNCTION mark_change CASCADE;
      DROP TABLE last_changes;
    `);
  }
}
