import { HOUR } from '../../../shared/durations';
import { postReview } from '../../../test/server/posts';
import { dismiss, idsOf, setOf, shelve, signUpTested, takeTest } from '../../../test/server/taste';
import { apiForSuite } from '../../../test/server/test-api';
import { addSmallCatalogue, addStarterCatalogue } from '../../../test/server/training';

const undo = (member, perfumeId) => member.delete(`/me/dismissals/${perfumeId}`).expect(204);

describe('on a full catalogue', () => {
  const api = apiForSuite({ prepare: addStarterCatalogue });

  async function memberWithSet(scores?) {
    const member = await signUpTested(api, scores);
    const set = await setOf(member);
    return { member, set, ids: idsOf(set) };
  }

  test('the very first request gets twelve different perfumes, each with its reason', async () => {
    const { set, ids } = await memberWithSet();
    expect(new Set(ids).size).toBe(12);
    expect(set.items).toEqual(
      ids.map(id => ({
        perfumeId: id,
        perfume: expect.objectContaining({ id }),
        reason: expect.stringMatching(/^\p{Lu}[^{}\n]+\.$/u),
        shelf: null,
      })),
    );
  });

  test('a guest must sign in, and a member must take the test', async () => {
    await api.guest.get('/me/recommendations').expect(401);
    const { body } = await (await api.signUp()).get('/me/recommendations').expect(409);
    expect(body.code).toBe('test_required');
  });

  test('opposite codes share no pick, and one code with other scores gets another list', async () => {
    const [flcq, barelyWdsb, wdsb] = await Promise.all(
      [0, 2, 4].map(score => memberWithSet(Array(4).fill(score))),
    );
    expect(flcq.ids.filter(id => wdsb.ids.includes(id))).toEqual([]);
    expect(barelyWdsb.ids).not.toEqual(wdsb.ids);
  });

  test('a kept set is worded in the language of each request', async () => {
    const { member, set, ids } = await memberWithSet();
    const french = await setOf(member, 'fr-CA,en;q=0.5');
    expect([idsOf(french), french.createdAt]).toEqual([ids, set.createdAt]);
    expect(french.items.filter((item, place) => item.reason === set.items[place].reason)).toEqual(
      [],
    );
  });

  test('there are still twelve after more than fifty were owned or dismissed', async () => {
    const member = await signUpTested(api);
    const seen = new Set();
    for (const exclude of [shelve, dismiss, shelve, dismiss, shelve, dismiss]) {
      for (const id of idsOf(await setOf(member))) {
        seen.add(id);
        await exclude(member, id);
      }
    }
    expect(seen.size).toBe(72);
  });

  test('parallel requests agree on one set', async () => {
    const member = await signUpTested(api);
    const sets = await Promise.all(Array.from({ length: 8 }, () => setOf(member)));
    expect(sets).toEqual(Array(8).fill(await setOf(member)));
  });

  test.each(
    [
      ['shelving a pick', (member, _, pickId) => shelve(member, pickId, 'tried'), true],
      ['moving to another shelf', (member, id) => shelve(member, id, 'owned'), true],
      ['unshelving', (member, id) => member.delete(`/collection/${id}`).expect(204), true],
      [
        'a retake with one other score and the same code',
        member => takeTest(member, [3, 3, 2, 1]),
        true,
      ],
      ['a retake with the same scores', member => takeTest(member), false],
      ['shelving on the same shelf again', (member, id) => shelve(member, id, 'wishlist'), false],
      [
        'unshelving what is on no shelf',
        (member, _, pickId) => member.delete(`/collection/${pickId}`).expect(204),
        false,
      ],
      [
        'viewing a pick',
        (member, _, pickId) => member.get(`/perfumes/${pickId}`).expect(200),
        false,
      ],
    ].map(([action, act, ends]) => ({ action, act, ends })),
  )('$action ends the set: $ends', async ({ act, ends }) => {
    const { member, ids } = await memberWithSet();
    await shelve(member, ids[0], 'wishlist');
    const before = await setOf(member);
    api.clock.advance(1);
    await act(
      member,
      ids[0],
      idsOf(before).find(id => id !== ids[0]),
    );
    expect((await setOf(member)).createdAt !== before.createdAt).toBe(ends);
  });

  test.each([
    ['dismissed', dismiss],
    ['reviewed', postReview],
  ])('a pick %s since is replaced in its place, and the others stay', async (_, judge) => {
    const { member, set, ids } = await memberWithSet();
    await judge(member, ids[4]);
    const after = await setOf(member);
    expect(after).toEqual({ ...set, items: set.items.with(4, after.items[4]) });
    expect(ids).not.toContain(after.items[4].perfumeId);
    expect(await setOf(member)).toEqual(after);
  });

  test('undo brings each pick back to its place, in any order', async () => {
    const { member, set, ids } = await memberWithSet();
    for (const change of [dismiss, undo]) {
      for (const id of [ids[2], ids[7]]) {
        await change(member, id);
        expect(new Set(idsOf(await setOf(member))).size).toBe(12);
      }
    }
    expect(await setOf(member)).toEqual(set);
  });

  test('a wishlisted or tried perfume is passed over', async () => {
    const { member, ids } = await memberWithSet();
    await shelve(member, ids[0], 'wishlist');
    await shelve(member, ids[1], 'tried');
    expect((await setOf(member)).items.map(item => item.shelf)).toEqual(Array(12).fill(null));
  });

  test('a perfume has twelve similar ones, for guests too', async () => {
    const { id } = await api.database.first(`SELECT id FROM perfumes WHERE name = 'Shalimar'`);
    const { body } = await api.guest.get(`/perfumes/${id}/similar`).expect(200);
    expect(new Set([id, ...body.items.map(perfume => perfume.id)]).size).toBe(13);
    expect(body.nextPage).toBeNull();
    await api.guest.get(`/perfumes/${crypto.randomUUID()}/similar`).expect(404);
  });

  test('a set is reused for 24 hours, which a replacement does not prolong', async () => {
    const { member, set, ids } = await memberWithSet();
    await dismiss(member, ids[0]);
    api.clock.advance(23 * HOUR);
    expect((await setOf(await api.signIn(member.email))).createdAt).toBe(set.createdAt);
    api.clock.advance(HOUR);
    const next = await setOf(await api.signIn(member.email));
    expect(next.createdAt).not.toBe(set.createdAt);
    expect(idsOf(next)).not.toContain(ids[0]);
  });
});

describe('on a catalogue of eight', () => {
  const api = apiForSuite({
    async prepare(database) {
      await addSmallCatalogue(database, 10);
      const [bare, mist] = await database.rows('SELECT id FROM perfumes ORDER BY name');
      await database.rows(
        `UPDATE perfumes SET top_notes = '{}', heart_notes = '{}', base_notes = '{}', note_ids = '{}' WHERE id = $1`,
        [bare.id],
      );
      await database.rows(
        `UPDATE perfumes SET concentration = 'other', product_type = 'Hair Mist' WHERE id = $1`,
        [mist.id],
      );
    },
  });

  test('neither a perfume without notes nor a side product fills the set, but a wishlisted one does', async () => {
    const member = await signUpTested(api);
    const [wished] = idsOf(await setOf(member));
    await shelve(member, wished, 'wishlist');
    const { items } = await setOf(member);
    expect(items).toHaveLength(8);
    expect(items.find(item => item.perfumeId === wished).shelf).toBe('wishlist');
  });

  test('a pick that nothing can replace leaves, and undo brings it back', async () => {
    const member = await signUpTested(api);
    const set = await setOf(member);
    await dismiss(member, idsOf(set)[3]);
    expect(idsOf(await setOf(member))).toEqual(idsOf(set).toSpliced(3, 1));
    await undo(member, idsOf(set)[3]);
    expect(await setOf(member)).toEqual(set);
  });
});
