import fc from 'fast-check';
import { scentCodeOf, topFamiliesOf } from '../../../../shared/taste';
import {
  createMemberArbitrary,
  member,
  picksFor,
  readStarterPerfumes,
  train,
} from '../../../../test/server/model';
import { POLES } from '../evidence';
import { vectorOf } from '../math/embedding';

let perfumes, crowd, model;
beforeAll(async () => {
  perfumes = await readStarterPerfumes();
  crowd = fc.sample(createMemberArbitrary(perfumes), { seed: 2, numRuns: 300 });
  model = train(perfumes, crowd);
});

const findPerfume = id => perfumes.find(perfume => perfume.id === id);
const did = ({ history }, id, ...signals) => signals.some(signal => history[signal]?.includes(id));
const hasLiked = (sampleMember, id) =>
  did(sampleMember, id, 'owned', 'wishlist', 'rated4', 'rated5') &&
  !did(sampleMember, id, 'dismissed', 'rated1', 'rated2', 'rated3');

const ASSERTIONS_BY_KIND = {
  answer({ pole }, perfume, { axisScores }) {
    const axis = POLES.findIndex(poles => poles.includes(pole));
    const axisValue = vectorOf(model.axes, model.positions.get(perfume.id))[axis];
    expect(scentCodeOf(axisScores)[axis]).toBe(pole[0].toUpperCase());
    expect(POLES[axis][axisValue > 0 ? 1 : 0]).toBe(pole);
  },
  family({ family, noteIds }, perfume, { axisScores }) {
    expect(topFamiliesOf(axisScores)).toContain(family);
    expect(perfume.families[0]).toBe(family);
    expect(noteIds).not.toContain(family);
    noteIds.forEach(id => expect(model.noteFamilies.get(id)).toBe(family));
  },
  sharedNotes({ favourite, noteIds, addedNoteId }, perfume) {
    const itsNotes = findPerfume(favourite.perfumeId).noteIds;
    expect(itsNotes).toEqual(expect.arrayContaining(noteIds));
    expect(itsNotes).not.toContain(addedNoteId);
    expect([null, ...perfume.noteIds]).toContain(addedNoteId);
  },
  similarScent({ favourite }, perfume) {
    const favouriteAccords = findPerfume(favourite.perfumeId).accords;
    expect(perfume.accords.filter(accord => favouriteAccords.includes(accord))).not.toEqual([]);
  },
  sameBrand({ favourite }, perfume) {
    expect(findPerfume(favourite.perfumeId).brand).toBe(perfume.brand);
  },
  likedTogether({ favourite }, { id }) {
    const likingMembers = crowd.filter(
      other => hasLiked(other, id) && hasLiked(other, favourite.perfumeId),
    );
    expect(likingMembers.length).toBeGreaterThan(1);
  },
  likeMinded(_, { id }, { axisScores }) {
    const likingMembers = crowd.filter(
      other => hasLiked(other, id) && scentCodeOf(other.axisScores) === scentCodeOf(axisScores),
    );
    expect(likingMembers.length).toBeGreaterThan(1);
  },
};

test('every claim of every reason is true of the data', () => {
  const kindsSeen = new Set();
  fc.assert(
    fc.property(createMemberArbitrary(perfumes), someone => {
      for (const { perfumeId, evidence } of picksFor(model, someone)) {
        const { kind, noteIds, favourite } = evidence;
        kindsSeen.add(kind);
        expect([1, 2]).toContain(new Set(noteIds).size);
        expect(findPerfume(perfumeId).noteIds).toEqual(expect.arrayContaining(noteIds));
        if (favourite) {
          const signals = favourite.relation === 'owned' ? ['owned'] : ['rated4', 'rated5'];
          expect(did(someone, favourite.perfumeId, ...signals)).toBe(true);
          expect(hasLiked(someone, favourite.perfumeId)).toBe(true);
        }
        ASSERTIONS_BY_KIND[kind]?.(evidence, findPerfume(perfumeId), someone);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
  expect([...kindsSeen]).toEqual(expect.arrayContaining(Object.keys(ASSERTIONS_BY_KIND)));
});

test('no set gives the same reason twice', () => {
  fc.assert(
    fc.property(createMemberArbitrary(perfumes), someone => {
      const reasons = picksFor(model, someone).map(({ evidence }) => JSON.stringify(evidence));
      expect(new Set(reasons).size).toBe(12);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a reason can cite an owned perfume that has accords but no notes', () => {
  const favourite = {
    ...findPerfume('Tom Ford: Tuscan Leather'),
    id: 'no notes',
    brand: 'Other',
    noteIds: [],
  };
  const picks = picksFor(
    train([...perfumes, favourite]),
    member('2222', { owned: [favourite.id] }),
  );
  expect(picks.map(({ evidence }) => evidence.favourite?.perfumeId)).toContain(favourite.id);
});

test('a warm perfume is never described as clean', () => {
  const poles = picksFor(model, member('4404')).map(({ evidence }) => evidence.pole);
  expect(poles).toContain('warm');
  expect(poles).not.toContain('clean');
});
