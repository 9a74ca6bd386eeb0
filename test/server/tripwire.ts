import { waitUntil } from './wait-until';

const GATE = 1;
const FIRST_IN_LINE = 2;

/** For `prepare`: lets a test fail or hold the writes to any table, from inside PostgreSQL. */
export const addTripwires = database =>
  database.orm.query(`
    CREATE SCHEMA tripwire;
    CREATE TABLE tripwire.armed (action text, tables text[], row_text text);
    CREATE FUNCTION tripwire.trip() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE todo text := (
        SELECT action FROM tripwire.armed
        WHERE TG_TABLE_NAME = ANY(tables) AND strpos(coalesce(OLD, NEW)::text, row_text) > 0
      );
    BEGIN
      IF todo = 'fail' THEN
        RAISE 'An injected failure';
      ELSIF todo = 'hold' THEN
        PERFORM pg_advisory_xact_lock(${GATE}) WHERE pg_try_advisory_xact_lock(${FIRST_IN_LINE});
      END IF;
      RETURN coalesce(NEW, OLD);
    END $$;
    DO $$ DECLARE name text; BEGIN
      FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' LOOP
        EXECUTE format('CREATE TRIGGER trip BEFORE INSERT OR UPDATE OR DELETE ON %I
          FOR EACH ROW EXECUTE FUNCTION tripwire.trip()', name);
      END LOOP;
    END $$;
  `);

async function armed(database, wire, work) {
  await database.rows('INSERT INTO tripwire.armed VALUES ($1, $2, $3)', wire);
  try {
    return await work();
  } finally {
    await database.rows('DELETE FROM tripwire.armed');
  }
}

/** While `work` runs, writing a row of `table` fails if that row holds `rowText`. */
export const withFailingWrites = (database, table, rowText, work) =>
  armed(database, ['fail', [table], rowText], work);

export async function countLockWaiters(database) {
  const sessions = await database.rows(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return sessions.length;
}

/**
 * Forces an interleaving. `first` is held in its transaction, just before its first write to one of
 * `tables`, until `second` has finished or waits for it. Resolves to both results.
 */
export function interleave(database, tables, first, second) {
  return armed(database, ['hold', tables, ''], async () => {
    const running = await database.transaction(async gate => {
      await gate.rows(`SELECT pg_advisory_xact_lock(${GATE})`);
      const held = Promise.resolve(first());
      await waitUntil(async () => expect(await countLockWaiters(database)).toBeGreaterThan(0));

      let finished = false;
      const overtaking = Promise.resolve(second());
      void Promise.allSettled([overtaking]).then(() => (finished = true));
      await waitUntil(async () =>
        expect(finished || (await countLockWaiters(database)) > 1).toBe(true),
      );
      return [held, overtaking];
    });
    return Promise.all(running);
  });
}
