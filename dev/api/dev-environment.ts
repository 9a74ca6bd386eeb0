import { userInfo } from 'node:os';
import { join } from 'node:path';
import { databaseNameOf } from '../../server/src/database/open-database';
import {
  checkEnvironment,
  DATABASE_RULES,
  SERVER_RULES,
  type Settings,
  settingsFrom,
} from '../../server/src/settings';

export const LOOPBACK = '127.0.0.1';

export function devDatabaseUrl({ DATABASE_URL, PGUSER } = process.env): string {
  const user = encodeURIComponent(PGUSER || userInfo().username);
  const url = DATABASE_URL || `postgres://${user}@${LOOPBACK}:5432/scentiform_dev`;
  return checkEnvironment(DATABASE_RULES, { DATABASE_URL: url })('DATABASE_URL');
}

export function devSettings(env = process.env): Settings {
  const databaseUrl = devDatabaseUrl(env);
  return settingsFrom(
    checkEnvironment(SERVER_RULES, {
      PUBLIC_URL: `http://${LOOPBACK}:${env.PORT || SERVER_RULES.PORT.fallback}`,
      JWT_SECRET: 'a secret for development and tests only',
      DELETION_LEDGER_DIR: join(__dirname, '../../.dev/ledgers', databaseNameOf(databaseUrl)),
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...env,
      DATABASE_URL: databaseUrl,
    }),
  );
}
