import { SetupError } from './common/setup-error';

const MIN_SECRET_LENGTH = 32;

export abstract class Settings {
  abstract databaseUrl: string;
  abstract port: number;
  /** Without a closing slash. */
  abstract publicUrl: string;
  abstract jwtSecret: string;
  abstract deletionLedgerDir: string;
  /** How many proxies stand in front of the server. */
  abstract trustProxy: number;
  abstract rateLimitPerMinute: number;
}

interface Rule {
  expected: string;
  accepts(value: string): boolean;
  fallback?: string;
}

const address = (...protocols: string[]): Rule => ({
  expected: `an address that starts with ${protocols[0]}://`,
  accepts: value => URL.canParse(value) && protocols.some(name => value.startsWith(`${name}://`)),
});

const wholeNumber = (min: number, max: number, fallback: number): Rule => ({
  expected: `a whole number from ${min} to ${max}`,
  accepts: value => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max,
  fallback: String(fallback),
});

export const portRule = (fallback: number) => wholeNumber(1, 65_535, fallback);

export const DATABASE_RULES = { DATABASE_URL: address('postgres', 'postgresql') };

export const SERVER_RULES = {
  ...DATABASE_RULES,
  PORT: portRule(3000),
  PUBLIC_URL: address('https', 'http'),
  JWT_SECRET: {
    expected: `at least ${MIN_SECRET_LENGTH} random characters`,
    accepts: value => value.length >= MIN_SECRET_LENGTH,
  },
  DELETION_LEDGER_DIR: { expected: 'a lasting folder', accepts: Boolean },
  TRUST_PROXY: wholeNumber(0, 10, 0),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER, 1200),
} satisfies Record<string, Rule>;

export const MAIL_RULES = {
  SMTP_URL: address('smtps', 'smtp'),
  MAIL_FROM: { expected: 'the sender’s mail address', accepts: value => value.includes('@') },
} satisfies Record<string, Rule>;

/** Checks the environment against all the rules at once, and returns a reader of their values. */
export function checkEnvironment<Name extends string>(
  rules: Record<Name, Rule>,
  env: NodeJS.ProcessEnv,
) {
  const faults = Object.entries<Rule>(rules)
    .filter(([name, rule]) => !rule.accepts(env[name] || rule.fallback || ''))
    .map(
      ([name, rule]) =>
        `${name} is ${env[name] ? 'invalid' : 'missing'}: set it to ${rule.expected}.`,
    );
  if (faults.length > 0) {
    throw new SetupError(faults.join('\n'));
  }
  return (name: Name) => env[name] || rules[name].fallback || '';
}

export function settingsFrom(read: (name: keyof typeof SERVER_RULES) => string): Settings {
  return {
    databaseUrl: read('DATABASE_URL'),
    port: Number(read('PORT')),
    publicUrl: read('PUBLIC_URL').replace(/\/+$/, ''),
    jwtSecret: read('JWT_SECRET'),
    deletionLedgerDir: read('DELETION_LEDGER_DIR'),
    trustProxy: Number(read('TRUST_PROXY')),
    rateLimitPerMinute: Number(read('RATE_LIMIT_PER_MINUTE')),
  };
}
