import { runProgram } from '../../server/src/common/setup-error';
import { createDatabaseIfMissing } from './databases';
import { devDatabaseUrl } from './dev-environment';

// Runs one of the server's commands from source, on the dev database unless DATABASE_URL is set.
runProgram(async () => {
  const [command] = process.argv.splice(2, 1);
  process.env.DATABASE_URL = devDatabaseUrl();
  if (await createDatabaseIfMissing(process.env.DATABASE_URL)) {
    console.log('The database did not exist, and was created.');
  }
  require(`../../server/src/commands/${command}`);
});
