import { dirname } from 'node:path';
import { runProgram } from '../../test/server/run-program';
import { scratchFilesForSuite } from '../../test/server/scratch-files';
import { readSplits } from './ratings';
import { spearman } from './statistics';

const RATINGS_HEADER = 'member,perfume_id,stars';

const write = scratchFilesForSuite();
const writeLines = (name, lines) => dirname(write(lines.join('\n'), name));
const evaluate = folder => runProgram('dev/evaluation/main.ts', { args: [folder] }).ended;

test('Spearman correlation goes by rank, and equal values share theirs', () => {
  expect(spearman([1, 2, 3], [900, 20, 10])).toBeCloseTo(-1);
  expect(spearman([1, 2, 3, 4], [0, 0, 5, 6])).toBeCloseTo(Math.sqrt(0.9));
});

test('each of five draws hides one like of each member who has four', () => {
  const ratings = ['a,1,5', 'a,2,4', 'a,3,4', 'a,4,5', 'a,5,2', 'b,1,5', 'b,2,5', 'b,3,5', 'b,4,3'];
  const splits = readSplits(writeLines('drawn/ratings.csv', [RATINGS_HEADER, ...ratings]));
  expect(splits).toHaveLength(5);
  for (const { cases, members } of splits) {
    const known = Object.values(members.get('a').history).flat();
    expect(cases).toEqual([expect.objectContaining({ member: 'a' })]);
    expect(cases[0].stars).toBeGreaterThan(3);
    expect([...known, cases[0].perfumeId].sort()).toEqual(['1', '2', '3', '4', '5']);
  }
});

describe('with a held-out.csv', () => {
  let splits;
  beforeAll(() => {
    writeLines('held/ratings.csv', [RATINGS_HEADER, 'a,1,5', 'a,2,4', 'b,2,5']);
    splits = readSplits(writeLines('held/held-out.csv', [RATINGS_HEADER, 'a,2,4']));
  });

  test('its rows are the only test cases', () => {
    expect(splits.flatMap(({ cases }) => cases)).toEqual([
      { member: 'a', perfumeId: '2', stars: 4 },
    ]);
  });

  test('a row that ratings.csv repeats is excluded from training', () => {
    const trainingRows = [...splits[0].members].flatMap(([memberId, { history }]) =>
      Object.values(history).flatMap(ids => ids.map(id => `${memberId},${id}`)),
    );
    expect(trainingRows).toEqual(['a,1', 'b,2']);
  });
});

test('the command measures the folder’s own held-out cases, and ends with its figures', async () => {
  const ids = Array.from({ length: 30 }, (_, id) => id);
  const isCologne = id => id < 15;
  const perfumes = [
    'id,brand,name,heart_notes,accords,popularity',
    ...ids.map(
      id =>
        `${id},House ${id},Scent,${isCologne(id) ? 'Lemon,Citrus' : 'Caramel,Sweet'},${100 - id}`,
    ),
  ];
  const folder = dirname(writeLines('own/community/perfumes.csv', perfumes));
  writeLines('own/community/axes.csv', ['id,warm,deep,sweet,bold', '0,0,0,0,0', '20,1,1,1,1']);
  writeLines('own/community/reminds-of.csv', ['id,other_id', '0,1', '0,29', '15,16']);
  writeLines('own/members/perfumes.csv', perfumes);
  writeLines('own/members/ratings.csv', [RATINGS_HEADER, 'a,0,5', 'a,1,5', 'b,2,5', 'b,29,5']);
  writeLines('own/members/held-out.csv', [RATINGS_HEADER, 'a,1,5', 'b,29,5']);

  const { exitCode, output } = await evaluate(folder);
  expect(exitCode).toBe(0);
  expect(JSON.parse(output.trim().split('\n').at(-1))).toEqual({
    similarRecall: 0.75,
    axes: [1, 1, 1, 1],
    hitRate: 0.5,
    newBrandHitRate: 0.5,
    servedHitRate: 0.5,
  });
});

test('the command names the files that a folder lacks', async () => {
  const { exitCode, output } = await evaluate(writeLines('empty/notes.txt', []));
  expect(exitCode).toBe(1);
  expect(output).toContain('members/ratings.csv');
});
