import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteAccount, errorsIn, reachPurgeDate, stateOf } from '../../../../test/server/deletion';
import { signUpMarked } from '../../../../test/server/marked-member';
import { plainPicture } from '../../../../test/server/pictures';
import { itemsAt, postReview } from '../../../../test/server/posts';
import { ROUTES } from '../../../../test/server/routes/route-table';
import { buildScene } from '../../../../test/server/routes/scene';
import { sendRequest } from '../../../../test/server/routes/send-request';
import { signUpTested } from '../../../../test/server/taste';
import { apiForSuite } from '../../../../test/server/test-api';
import { allRows, dumpDatabase } from '../../../../test/server/traces';
import { addSmallCatalogue } from '../../../../test/server/training';
import { sha256 } from '../../common/sha256';

const api = apiForSuite({ prepare: addSmallCatalogue });

async function ledgerFiles() {
  const folder = api.settings.deletionLedgerDir;
  return Promise.all((await readdir(folder)).map(name => readFile(join(folder, name), 'utf8')));
}

const dump = () => dumpDatabase(api.settings.databaseUrl);
const foundIn = (text, markers) => markers.filter(marker => text.includes(marker));

describe('a member who used every feature', () => {
  let member, earlierAvatar, personal, before, receipt;

  /** The rows from before that are gone or changed, although nothing in them is the member's. */
  async function collateralDamage() {
    const now = await allRows(api.database);
    const derived = /^(model|last_changes)/;
    return Object.entries(before)
      .filter(([table]) => !derived.test(table))
      .flatMap(([table, rows]) => rows.filter(row => !now[table].includes(row)))
      .filter(row => foundIn(row, [member.id, ...personal]).length === 0);
  }

  beforeAll(async () => {
    const hexAt = async url => (await api.guest.get(new URL(url).pathname)).body.toString('hex');
    await signUpMarked(api);
    member = await signUpMarked(api);
    earlierAvatar = await hexAt(member.avatarUrl);
    const portrait = await plainPicture().png().toBuffer();
    const { body } = await member.post('/me/avatar').attach('file', portrait, 'a.png').expect(200);
    const signIn = await api.database.first('SELECT id FROM sign_ins WHERE user_id = $1', [
      member.id,
    ]);
    personal = [
      member.email,
      member.nickname,
      signIn.id,
      sha256(member.email).toString('hex'),
      sha256(member.tokens.refreshToken).toString('hex'),
      await hexAt(body.avatarUrl),
    ];
    expect(foundIn(await dump(), personal)).toEqual(personal);
    before = await allRows(api.database);
    receipt = await deleteAccount(member);
  });

  test('leaves nothing personal in the database at once, and nobody else’s rows change', async () => {
    expect(foundIn(await dump(), [...personal, earlierAvatar, receipt.receiptKey])).toEqual([]);
    expect(await collateralDamage()).toEqual([]);
  });

  test('has a ledger entry of four fields', async () => {
    expect((await ledgerFiles()).map(file => JSON.parse(file))).toEqual([
      {
        userId: member.id,
        at: expect.any(String),
        erasePostsNow: false,
        receiptHash: sha256(receipt.receiptKey).toString('hex'),
      },
    ]);
  });

  test('leaves neither text nor id after the purge, which otherwise changes one average', async () => {
    const markers = [member.marker, member.id];
    expect(foundIn(await dump(), markers)).toEqual(markers);
    await reachPurgeDate(api);
    expect(await stateOf(api, receipt)).toBe('purged');
    expect(foundIn(await dump(), markers)).toEqual([]);
    expect(await collateralDamage()).toEqual(
      before.perfumes.filter(row => row.includes(member.review.perfumeId)),
    );
  });

  test('was never in the logs', () => {
    const markers = [...personal, member.marker, member.id, receipt.receiptKey];
    expect(foundIn(api.logs.join(), markers)).toEqual([]);
    expect(errorsIn(api.logs)).toEqual([]);
  });
});

test('no route shows a deleted member’s id or nickname, even to a moderator', async () => {
  const scene = await buildScene(api);
  const caller = await signUpTested(api);
  await api.setRole(caller, 'moderator');
  await deleteAccount(scene.owner);

  for (const route of ROUTES.filter(({ method }) => method === 'GET')) {
    const { status, text = '' } = await sendRequest(caller, route, await route.build(scene));
    expect([route.name, status, foundIn(text, [scene.owner.id, scene.owner.nickname])]).toEqual([
      route.name,
      route.path.startsWith('/users/') ? 404 : 200,
      [],
    ]);
  }
});

test('deleting and rejoining twice with one address inherits nothing, and revives no token', async () => {
  const { email, nickname } = await api.signUp();
  const formerSelves = [];
  for (const erasePostsNow of [false, true]) {
    const former = await signUpMarked(api, email);
    formerSelves.push(former);
    await api.setRole(former, 'moderator');
    await deleteAccount(former, { erasePostsNow });

    const newcomer = await api.signIn(email);
    const { account, ...sections } = (await newcomer.get('/me/export').expect(200)).body;
    expect(account).toMatchObject({ nickname: null, scentCode: null, role: 'member' });
    expect(Object.keys(sections).filter(name => sections[name].length)).toEqual([
      'exportedAt',
      'signIns',
    ]);
    await newcomer.put('/me/nickname').send({ nickname }).expect(200);
    await newcomer.delete(`/reviews/${formerSelves[0].review.id}`).expect(403);

    for (const { id, tokens } of formerSelves) {
      expect(newcomer.id).not.toBe(id);
      await api.withToken(tokens.accessToken).get('/me').expect(401);
      await api.guest.post('/auth/refresh').send(tokens).expect(401);
    }
  }

  const survivor = await api.signIn(email);
  const review = await postReview(survivor, formerSelves[0].review.perfumeId);
  await reachPurgeDate(api);
  expect(await itemsAt(api.guest, `/users/${survivor.id}/reviews`)).toEqual([review]);
});
