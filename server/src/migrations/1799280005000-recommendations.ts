import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Recommendations1799280005000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE recommendation_sets (
        user_id uuid PRIMARY KEY REFERENCES users,
        picks json NOT NULL CHECK (json_array_length(picks) <= 12),
        catalogue_version integer NOT NULL,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE models (
        id uuid PRIMARY KEY,
        source text NOT NULL UNIQUE INITIALLY DEFERRED CHECK (source IN ('members', 'catalogue')),
        format integer NOT NULL,
        catalogue_version integer NOT NULL,
        generation integer NOT NULL,
        byte_length integer NOT NULL,
        trained_at timestamptz NOT NULL
      );

      CREATE TABLE model_chunks (
        model_id uuid NOT NULL REFERENCES models ON DELETE CASCADE,
        start integer NOT NULL,
        bytes bytea NOT NULL,
        PRIMARY KEY (model_id, start)
      );
      ALTER TABLE model_chunks ALTER bytes SET STORAGE EXTERNAL;

      -- One row. Each erasure starts a generation, and a purge requires a model of that generation.
      CREATE TABLE model_generations (latest integer NOT NULL, required integer NOT NULL);
      INSERT INTO model_generations VALUES (0, 0);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE model_generations, model_chunks, models, recommendation_sets');
  }
}
