import { existsSync } from 'node:fs';
import path from 'node:path';
import { runProgram, SetupError } from '../../server/src/common/setup-error';
import { POLES } from '../../server/src/model/evidence';
import { evaluateCommunity } from './community';
import { evaluateMembers } from './members';

const FILES = [
  'community/perfumes.csv',
  'community/axes.csv',
  'community/reminds-of.csv',
  'members/perfumes.csv',
  'members/ratings.csv',
];

const round = (figure: number) => Number(figure.toFixed(4));

function printRow(measure: string, cells: (number | string)[]): void {
  const texts = cells.map(cell => (typeof cell === 'number' ? cell.toFixed(3) : cell).padStart(10));
  console.log(measure.padEnd(18) + texts.join(''));
}

runProgram(async () => {
  const folder = path.resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '.');
  const missing = FILES.filter(file => !existsSync(path.join(folder, file)));
  if (missing.length > 0) {
    throw new SetupError(`Usage: npm run evaluate -- DIR\n${folder} lacks ${missing.join(', ')}.`);
  }
  const { similarRecall, axes, extremes } = await evaluateCommunity(path.join(folder, 'community'));
  const { hitRate, newBrandHitRate, servedHitRate } = await evaluateMembers(
    path.join(folder, 'members'),
  );

  printRow('', ['ours', 'tf-idf', 'item-kNN']);
  printRow('hitRate', [hitRate.ours, hitRate.tfIdf, hitRate.itemKnn]);
  printRow('newBrandHitRate', [
    newBrandHitRate.ours,
    newBrandHitRate.tfIdf,
    newBrandHitRate.itemKnn,
  ]);
  printRow('servedHitRate', [servedHitRate]);
  printRow('similarRecall', [similarRecall.ours, similarRecall.tfIdf]);
  POLES.forEach(([, pole], axis) => printRow(`axes: ${pole}`, [axes[axis]]));
  console.log(
    `\nExtreme answers: ${extremes.rightFlips} of 32 flips move the twelve the right way;`,
    `${extremes.distinct} different perfumes in 192 places;`,
    `FLCQ and WDSB share ${extremes.sharedByOpposites}.\n`,
  );
  console.log(
    JSON.stringify({
      similarRecall: round(similarRecall.ours),
      axes: axes.map(round),
      hitRate: round(hitRate.ours),
      newBrandHitRate: round(newBrandHitRate.ours),
      servedHitRate: round(servedHitRate),
    }),
  );
});
