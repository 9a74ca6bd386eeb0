import { runProgram } from '../common/setup-error';
import type { Database } from '../database/database';
import { databaseNameOf, openDatabase } from '../database/open-database';
import { checkEnvironment, DATABASE_RULES } from '../settings';

/** Runs an operator's command on the migrated database, after saying which database that is. */
export function runCommand(command: (database: Database) => Promise<void>): void {
  runProgram(async () => {
    const url = checkEnvironment(DATABASE_RULES, process.env)('DATABASE_URL');
    console.log(`Database: ${databaseNameOf(url)}`);
    const database = await openDatabase(url);
    await command(database).finally(() => database.close());
  });
}
