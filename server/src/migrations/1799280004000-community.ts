import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Community1799280004000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE reviews (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid REFERENCES users,
        perfume_id uuid NOT NULL REFERENCES perfumes,
        rating smallint CHECK (rating BETWEEN 1 AND 5),
        text text NOT NULL,
        longevity smallint CHECK (longevity BETWEEN 1 AND 5),
        sillage smallint CHECK (sillage BETWEEN 1 AND 5),
        status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
        created_at timestamptz NOT NULL,
        edited_at timestamptz,
        CONSTRAINT one_review_each UNIQUE (user_id, perfume_id),
        CHECK (CASE status
          WHEN 'deleted' THEN text = '' AND num_nonnulls(user_id, rating, longevity, sillage) = 0
          ELSE text_length(text) BETWEEN 10 AND 2000 AND num_nulls(user_id, rating) = 0
        END)
      );
      CREATE INDEX ON reviews (perfume_id, created_at DESC, id) INCLUDE (status, rating);
      CREATE INDEX ON reviews (user_id, created_at DESC, id);
      CREATE INDEX ON reviews (created_at) WHERE status = 'hidden';

      -- A hidden review that its author deleted, so that a rewritten one starts hidden too.
      CREATE TABLE withdrawn_hidden_reviews (
        user_id uuid NOT NULL REFERENCES users,
        perfume_id uuid NOT NULL REFERENCES perfumes,
        PRIMARY KEY (user_id, perfume_id)
      );

      CREATE TABLE comments (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
        parent_id uuid REFERENCES comments,
        user_id uuid REFERENCES users,
        text text NOT NULL,
        status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
        created_at timestamptz NOT NULL,
        CHECK (CASE status
          WHEN 'deleted' THEN text = '' AND user_id IS NULL
          ELSE text_length(text) BETWEEN 1 AND 500 AND user_id IS NOT NULL
        END)
      );
      CREATE INDEX ON comments (review_id, created_at, id);
      CREATE INDEX ON comments (parent_id, created_at, id) WHERE parent_id IS NOT NULL;
      CREATE INDEX ON comments (user_id);
      CREATE INDEX ON comments (created_at) WHERE status = 'hidden';

      -- Kept apart from the posts, so that deleting one gives nothing back to the daily limit.
      CREATE TABLE recent_posts (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        user_id uuid NOT NULL REFERENCES users,
        type text NOT NULL CHECK (type IN ('review', 'comment')),
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON recent_posts (user_id, type, created_at);

      CREATE TABLE reports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        target_type text NOT NULL CHECK (target_type IN ('review', 'comment')),
        target_id uuid NOT NULL,
        reported_text_hash bytea,
        reporter_id uuid REFERENCES users,
        reason text NOT NULL CHECK (text_length(reason) <= 500),
        state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'resolved')),
        created_at timestamptz NOT NULL,
        CONSTRAINT one_report_per_text UNIQUE (target_id, reporter_id, reported_text_hash)
      );
      CREATE INDEX ON reports (reporter_id);
      CREATE INDEX ON reports (created_at) WHERE state = 'open';

      CREATE TABLE follows (
        follower_id uuid NOT NULL REFERENCES users,
        followee_id uuid NOT NULL REFERENCES users,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (follower_id, followee_id),
        CHECK (follower_id <> followee_id)
      );
      CREATE INDEX ON follows (followee_id);

      CREATE TABLE banners (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        image_id uuid NOT NULL REFERENCES images,
        title text NOT NULL CHECK (text_length(title) BETWEEN 1 AND 60),
        filter jsonb NOT NULL,
        position integer NOT NULL,
        active boolean NOT NULL DEFAULT true
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE banners, follows, reports, recent_posts, comments, withdrawn_hidden_reviews, reviews',
    );
  }
}
