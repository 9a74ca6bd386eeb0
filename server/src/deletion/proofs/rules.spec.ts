import { signUpMarked } from '../../../../test/server/marked-member';
import { apiForSuite } from '../../../../test/server/test-api';
import { addSmallCatalogue } from '../../../../test/server/training';
import { MEMBER_TABLES, TABLE_RULES, USER_COLUMN_RULES } from '../rules';

const api = apiForSuite({ prepare: addSmallCatalogue });

const names = async sql => (await api.database.rows(sql)).map(({ name }) => name).sort();
const liveTables = () =>
  names(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`);
const liveUserColumns = () =>
  names(`SELECT column_name AS name FROM information_schema.columns WHERE table_name = 'users'`);

async function withoutRule() {
  const references = await api.database.rows(
    `SELECT conrelid::regclass::text AS "table", attname AS "column"
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE confrelid = 'users'::regclass AND conrelid <> 'deletions'::regclass`,
  );
  return [
    ...(await liveTables()).filter(table => table !== 'users' && !TABLE_RULES[table]),
    ...(await liveUserColumns()).filter(column => !USER_COLUMN_RULES[column]),
    ...references
      .filter(({ table, column }) => !TABLE_RULES[table]?.rows?.includes(`${column} = $1`))
      .map(({ table, column }) => `${table}.${column}`),
  ];
}

test('every table, user column and reference to a user in the live schema has a rule', async () => {
  expect(await withoutRule()).toEqual([]);
});

test.each([
  ['diaries', 'CREATE TABLE diaries (entry text)', 'DROP TABLE diaries'],
  ['phone', 'ALTER TABLE users ADD phone text', 'ALTER TABLE users DROP phone'],
  [
    'banners.editor_id',
    'ALTER TABLE banners ADD editor_id uuid REFERENCES users',
    'ALTER TABLE banners DROP editor_id',
  ],
])('that check fails when %s is added', async (name, add, drop) => {
  await api.database.rows(add);
  const found = await withoutRule();
  await api.database.rows(drop);
  expect(found).toEqual([name]);
});

test('no rule outlives its table', async () => {
  expect(await liveTables()).toEqual(expect.arrayContaining(Object.keys(TABLE_RULES)));
});

test('the member of the other proofs has rows under every rule', async () => {
  const { id } = await signUpMarked(api);
  for (const { table, rows } of MEMBER_TABLES) {
    const found = await api.database.first(
      `SELECT '${table}' AS name FROM ${table} WHERE ${rows}`,
      [id],
    );
    expect(found).toEqual({ name: table });
  }
});

test('the export holds all that is the member’s, and nothing private of anybody else', async () => {
  const [member, other] = [await signUpMarked(api), await signUpMarked(api)];
  await other.post('/follows').send({ followeeId: member.id }).expect(204);
  const { body, text } = await member.get('/me/export').expect(200).expect('Content-Type', /json/);

  const { id, email, nickname, marker, followee, review } = member;
  const avatar = await api.guest.get(new URL(member.avatarUrl).pathname);
  expect(body).toMatchObject({
    account: { id, email, nickname, role: 'member', scentCode: 'WDSQ', axisScores: [4, 3, 2, 1] },
    avatars: [{ jpegBase64: avatar.body.toString('base64') }],
    collection: [
      { perfume: `${review.perfume.brand.name}, ${review.perfume.name}`, shelf: 'owned' },
    ],
    follows: [{ nickname: followee.nickname }],
    reviews: [{ text: marker, rating: 4 }],
    comments: [{ text: marker }],
    reports: [{ reason: marker }],
  });
  const sections = MEMBER_TABLES.flatMap(({ exported }) => exported.as ?? []);
  expect(sections.filter(section => !body[section].length)).toEqual([]);
  for (const secret of [other.id, other.marker, other.email, followee.email]) {
    expect(text).not.toContain(secret);
  }
});
