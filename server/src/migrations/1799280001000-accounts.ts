import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799280001000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    const modifier = String.raw`[\uFE0F\u20E3\U0001F3FB-\U0001F3FF\U000E0020-\U000E007F]`;
    const character = String.raw`[\U0001F1E6-\U0001F1FF]{2}|.${modifier}{0,8}(?:\u200D.${modifier}{0,2}){0,3}`;
    const sequencePart = String.raw`[\U0001F1E6-\U0001F1FF\u200D]|${modifier}`;
    await runner.query(`
      -- regexp_count is slow, and differs from char_length only for emoji sequences.
      CREATE FUNCTION text_length(text) RETURNS integer IMMUTABLE PARALLEL SAFE RETURN
        CASE WHEN $1 ~ '${sequencePart}' THEN regexp_count($1, '${character}') ELSE char_length($1) END;

      -- As JavaScript's toISOString writes it.
      CREATE FUNCTION iso_time(timestamptz) RETURNS text
        STABLE PARALLEL SAFE RETURN to_char($1 AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        auth_subject text UNIQUE,
        nickname text CHECK (text_length(nickname) BETWEEN 2 AND 20),
        nickname_key text,
        avatar_id uuid,
        scent_code text CHECK (scent_code ~ '^[FW][LD][CS][QB]$'),
        axis_scores smallint[] CHECK (cardinality(axis_scores) = 4 AND axis_scores <@ '{0,1,2,3,4}'),
        role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
        created_at timestamptz NOT NULL,
        deleted_at timestamptz,
        CHECK ((auth_subject IS NULL) = (deleted_at IS NOT NULL)),
        CHECK ((nickname IS NULL) = (nickname_key IS NULL)),
        CHECK ((scent_code IS NULL) = (axis_scores IS NULL))
      );
      CREATE UNIQUE INDEX users_nickname_key ON users (nickname_key) WHERE nickname_key IS NOT NULL;

      CREATE TABLE images (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        owner_id uuid REFERENCES users,
        jpeg bytea NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON images (owner_id) WHERE owner_id IS NOT NULL;
      ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES images ON DELETE SET NULL;
      CREATE INDEX ON users (avatar_id) WHERE avatar_id IS NOT NULL;

      CREATE TABLE sign_in_codes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        address_hash bytea NOT NULL,
        code_hash bytea NOT NULL,
        used boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON sign_in_codes (address_hash);

      CREATE TABLE wrong_code_tries (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        address_hash bytea NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON wrong_code_tries (address_hash);

      CREATE TABLE sign_ins (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON sign_ins (user_id);

      CREATE TABLE refresh_tokens (
        token_hash bytea PRIMARY KEY,
        sign_in_id uuid NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        used_at timestamptz
      );
      CREATE INDEX ON refresh_tokens (sign_in_id);

      CREATE TABLE sample_data_mark (
        marked boolean PRIMARY KEY DEFAULT true CHECK (marked)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE sample_data_mark, refresh_tokens, sign_ins, wrong_code_tries, sign_in_codes, images, users;
      DROP FUNCTION iso_time, text_length;
    `);
  }
}
