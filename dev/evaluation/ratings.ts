import { existsSync } from 'node:fs';
import path from 'node:path';
import { groupBy } from '../../server/src/catalogue/group-by';
import type { Member } from '../../server/src/model/inputs';
import { seededRandom } from '../../server/src/model/math/numbers';
import { readRows } from './files';

const DRAWS = 5;
const LEAST_LIKES = 4;
const LIKED_FROM_STARS = 4;

export interface Rating {
  member: string;
  perfumeId: string;
  stars: number;
}

/** The test cases, and what is known of each member without them. */
export interface Split {
  cases: Rating[];
  members: Map<string, Member>;
}

function readRatings(file: string): Rating[] {
  return readRows(file).map(row => ({
    member: row.member,
    perfumeId: row.perfume_id,
    stars: Number(row.stars),
  }));
}

function toMember(ratings: Rating[]): Member {
  const idsWith = (stars: number) =>
    ratings.filter(rating => rating.stars === stars).map(({ perfumeId }) => perfumeId);
  const [rated1, rated2, rated3, rated4, rated5] = [1, 2, 3, 4, 5].map(idsWith);
  return { axisScores: null, history: { rated1, rated2, rated3, rated4, rated5 } };
}

function holdOut(ratings: Rating[], cases: Rating[]): Split {
  const keyOf = ({ member, perfumeId }: Rating) => `${member}\n${perfumeId}`;
  const held = new Set(cases.map(keyOf));
  const known = groupBy(
    ratings.filter(rating => !held.has(keyOf(rating))),
    ({ member }) => member,
  );
  return { cases, members: new Map([...known].map(([member, own]) => [member, toMember(own)])) };
}

/** The folder's own test cases, or else seeded draws of one like from each member who has enough. */
export function readSplits(folder: string): Split[] {
  const ratings = readRatings(path.join(folder, 'ratings.csv'));
  const heldOutFile = path.join(folder, 'held-out.csv');
  if (existsSync(heldOutFile)) {
    return [holdOut(ratings, readRatings(heldOutFile))];
  }
  const random = seededRandom(2024);
  const likes = groupBy(
    ratings.filter(({ stars }) => stars >= LIKED_FROM_STARS),
    ({ member }) => member,
  );
  const eligible = [...likes.values()].filter(own => own.length >= LEAST_LIKES);
  return Array.from({ length: DRAWS }, () =>
    holdOut(
      ratings,
      eligible.map(own => own[Math.floor(random() * own.length)]),
    ),
  );
}
