import {
  failingCurator,
  fixedCurator,
  hangingCurator,
  heldCurator,
} from '../../../test/server/curators';
import { postReview } from '../../../test/server/posts';
import { dismiss, idsOf, setOf, shelve, signUpTested, takeTest } from '../../../test/server/taste';
import { apiForSuite } from '../../../test/server/test-api';
import { addSmallCatalogue } from '../../../test/server/training';
import { resolveNote } from '../catalogue/notes/resolve-note';
import { trainedCurator } from './curator';

const curator = { pick: jest.fn() };
const api = apiForSuite({ prepare: addSmallCatalogue, curator });
const curateWith = ({ pick }) => curator.pick.mockImplementation(pick);
let ids, member;

beforeEach(async () => {
  ids = (await api.database.rows('SELECT id FROM perfumes ORDER BY name')).map(row => row.id);
  member = await signUpTested(api);
});

test('the curator decides the picks and their order', async () => {
  curateWith(fixedCurator(ids.slice(0, 12)));
  const set = await setOf(member);
  expect(idsOf(set)).toEqual(ids.slice(0, 12));
  expect(set.items[0].reason).toBe('Built around iris.');
});

test('owned, dismissed and reviewed perfumes are no candidates, but wishlisted and tried ones are', async () => {
  await shelve(member, ids[0], 'owned');
  await dismiss(member, ids[1]);
  await postReview(member, ids[2], { rating: 3 });
  const hidden = await postReview(member, ids[3]);
  await api.database.rows(`UPDATE reviews SET status = 'hidden' WHERE id = $1`, [hidden.id]);
  await shelve(member, ids[4], 'wishlist');
  await shelve(member, ids[5], 'tried');

  curateWith(trainedCurator);
  await setOf(member);
  expect([...curator.pick.mock.lastCall[0].candidateIds].sort()).toEqual(ids.slice(4).sort());
});

test.each([
  ['an error', () => failingCurator],
  ['a time-out', () => hangingCurator],
  ['an unknown id', () => fixedCurator([...ids.slice(0, 11), crypto.randomUUID()])],
  ['a repeated id', () => fixedCurator([...ids.slice(0, 11), ids[0]])],
  ['too few ids', () => fixedCurator(ids.slice(0, 11))],
  ['no list at all', () => ({ pick: async () => null })],
])(
  'after %s the nearest twelve are served with their shared notes, and not kept',
  async (_, makeCurator) => {
    curateWith(makeCurator());
    const fallback = await setOf(member);
    expect(idsOf(fallback)).toEqual(curator.pick.mock.lastCall[0].candidateIds.slice(0, 12));
    expect(fallback.items).toHaveLength(12);
    for (const { reason, perfume } of fallback.items) {
      const named = reason.match(/^Shares notes: (.+)$/)[1].split(', ');
      const notes = [...perfume.topNotes, ...perfume.heartNotes, ...perfume.baseNotes];
      expect(notes.map(note => resolveNote(note)?.name.toLowerCase())).toEqual(
        expect.arrayContaining(named.map(name => name.toLowerCase())),
      );
    }

    curateWith(fixedCurator(ids.slice(0, 12)));
    expect(idsOf(await setOf(member))).toEqual(ids.slice(0, 12));
  },
);

test('a curator timeout is logged with its cause', async () => {
  curateWith(hangingCurator);
  await setOf(member);
  expect(api.logs.join()).toContain('Curator.pick timed out');
});

test('a set that was being made during a retake is made again', async () => {
  curateWith(trainedCurator);
  const expected = idsOf(await setOf(await signUpTested(api, [0, 0, 0, 0])));

  const held = heldCurator();
  curateWith(held);
  const slow = setOf(member);
  await held.asked;
  await takeTest(member, [0, 0, 0, 0]);
  held.release();
  expect(idsOf(await slow)).toEqual(expected);
  expect(idsOf(await setOf(member))).toEqual(expected);
});

test('a reason that cites a good rating goes when the rating does', async () => {
  const review = await postReview(member, ids[20], { rating: 5 });
  const picks = await fixedCurator(ids.slice(0, 12)).pick();
  picks[0].evidence = {
    kind: 'sharedNotes',
    noteIds: ['iris'],
    addedNoteId: null,
    favourite: { perfumeId: ids[20], relation: 'rated' },
  };
  curateWith({ pick: async () => picks });
  const before = await setOf(member);
  expect(before.items[0].reason).toBe(
    `Has the iris of ${review.perfume.name}, which you rated highly.`,
  );

  await member.delete(`/reviews/${review.id}`).expect(204);
  curateWith(trainedCurator);
  const after = await setOf(member);
  expect(after.items[0].reason).not.toContain('rated');
  expect(after.items.slice(1)).toEqual(before.items.slice(1));
});
