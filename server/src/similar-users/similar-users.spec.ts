import fc from 'fast-check';
import { SHELVES } from '../../../shared/enums';
import { shelve, takeTest } from '../../../test/server/taste';
import { apiForSuite } from '../../../test/server/test-api';

const similarTo = async member => (await member.get('/me/similar-users').expect(200)).body.items;

async function giveTaste(member, scores, perfumeIds = []) {
  await takeTest(member, scores);
  for (const [place, id] of perfumeIds.entries()) {
    await shelve(member, id, SHELVES[place % SHELVES.length]);
  }
  return member;
}

describe('in a small community', () => {
  const api = apiForSuite();

  test('similar users need a code', async () => {
    const { status, body } = await (await api.signUp()).get('/me/similar-users');
    expect([status, body.code]).toEqual([409, 'test_required']);
  });

  test('everyone is listed but oneself, the deleted, and those without a code or nickname', async () => {
    const [iris, oud] = [await api.addPerfume(), await api.addPerfume()];
    const me = await giveTaste(await api.signUp(), [0, 0, 0, 0], [iris]);
    expect(await similarTo(me)).toEqual([]);

    const twin = await giveTaste(await api.signUp('twin'), [0, 0, 0, 0], [oud, iris]);
    const opposite = await giveTaste(await api.signUp('opposite'), [4, 4, 4, 4]);
    const leaver = await giveTaste(await api.signUp(), [0, 0, 0, 0], [iris]);
    await giveTaste(await api.signUp(null), [0, 0, 0, 0], [iris]);
    await shelve(await api.signUp(), iris);
    expect((await similarTo(me))[0]).toMatchObject({ id: leaver.id, similarity: 2 });

    await leaver.delete('/me').expect(200);
    expect(await similarTo(me)).toEqual([
      {
        id: twin.id,
        nickname: 'twin',
        avatarUrl: null,
        scentCode: 'FLCQ',
        similarity: 1.5,
        sharedPerfumes: 1,
      },
      {
        id: opposite.id,
        nickname: 'opposite',
        avatarUrl: null,
        scentCode: 'WDSB',
        similarity: -1,
        sharedPerfumes: 0,
      },
    ]);
  });
});

describe('in a larger community', () => {
  const api = apiForSuite();

  function similarity(one, other) {
    const [mine, theirs] = [one, other].map(({ scores }) => scores.map(score => score - 1.5));
    const dot = mine.reduce((sum, value, axis) => sum + value * theirs[axis], 0);
    const either = new Set([...one.shelved, ...other.shelved]).size;
    const both = one.shelved.length + other.shelved.length - either;
    return dot / Math.hypot(...mine) / Math.hypot(...theirs) + (either && both / either);
  }

  test('each member gets the exact top 20 by cosine plus Jaccard', async () => {
    const perfumes = [];
    while (perfumes.length < 10) {
      perfumes.push(await api.addPerfume());
    }
    const anyScores = fc.array(fc.nat(4), { minLength: 4, maxLength: 4 });
    const taste = fc.record({
      scores: fc.oneof(anyScores, anyScores, fc.constant([3, 3, 1, 2])),
      shelved: fc.shuffledSubarray(perfumes, { maxLength: 5 }),
    });
    const members = [];
    for (const { scores, shelved } of fc.sample(taste, { seed: 1, numRuns: 45 })) {
      members.push({
        scores,
        shelved,
        agent: await giveTaste(await api.signUp(), scores, shelved),
      });
    }

    for (const me of members) {
      const others = members.filter(other => other !== me);
      const expected = new Map(others.map(other => [other.agent.id, similarity(me, other)]));
      const best = [...expected.values()]
        .sort((a, b) => b - a)
        .slice(0, 20)
        .map(value => expect.closeTo(value, 9));
      const listed = await similarTo(me.agent);
      expect(listed.map(user => user.similarity)).toEqual(best);
      expect([...new Set(listed.map(({ id }) => id))].map(id => expected.get(id))).toEqual(best);
    }
  });
});
