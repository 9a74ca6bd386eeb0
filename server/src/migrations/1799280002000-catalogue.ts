import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Catalogue1799280002000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE brands (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL UNIQUE CHECK (name <> ''),
        country text,
        niche boolean NOT NULL DEFAULT false
      );

      CREATE TABLE notes (
        id text PRIMARY KEY,
        name text NOT NULL,
        family text NOT NULL CHECK (family IN (
          'citrus', 'floral', 'woody', 'amber', 'fresh', 'gourmand', 'green', 'leather', 'musk', 'spicy'
        )),
        aliases text[] NOT NULL DEFAULT '{}'
      );

      CREATE TABLE perfumes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        brand_id uuid NOT NULL REFERENCES brands,
        name text NOT NULL CHECK (name <> ''),
        year smallint,
        concentration text NOT NULL DEFAULT 'other'
          CHECK (concentration IN ('EDC', 'EDT', 'EDP', 'parfum', 'other')),
        product_type text,
        top_notes text[] NOT NULL DEFAULT '{}',
        heart_notes text[] NOT NULL DEFAULT '{}',
        base_notes text[] NOT NULL DEFAULT '{}',
        note_ids text[] NOT NULL DEFAULT '{}',
        accords text[] NOT NULL DEFAULT '{}',
        families text[] NOT NULL DEFAULT '{}',
        moods text[] NOT NULL DEFAULT '{}',
        gender_lean text NOT NULL DEFAULT 'shared'
          CHECK (gender_lean IN ('feminine', 'masculine', 'shared')),
        discontinued boolean NOT NULL DEFAULT false,
        image_id uuid REFERENCES images,
        popularity integer NOT NULL DEFAULT 0 CHECK (popularity >= 0),
        rating_avg numeric(2, 1) NOT NULL DEFAULT 0 CHECK (rating_avg BETWEEN 0 AND 5),
        rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0)
      );
      CREATE INDEX ON perfumes (image_id) WHERE image_id IS NOT NULL;

      -- What each source says about a perfume, from which an import derives the perfume's row.
      CREATE TABLE perfume_listings (
        id uuid PRIMARY KEY REFERENCES perfumes ON DELETE CASCADE,
        listings jsonb NOT NULL CHECK (jsonb_array_length(listings) > 0)
      );

      -- One row. An import that changes anything raises it, which is how running servers notice.
      CREATE TABLE catalogue_version (version integer NOT NULL);
      INSERT INTO catalogue_version VALUES (0);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE catalogue_version, perfume_listings, perfumes, notes, brands');
  }
}
