import path from 'node:path';
import { groupBy } from '../../server/src/catalogue/group-by';
import { NOTES } from '../../server/src/catalogue/notes/resolve-note';
import { POLES } from '../../server/src/model/evidence';
import { vectorOf } from '../../server/src/model/math/embedding';
import type { Model } from '../../server/src/model/model';
import { positionsOf } from '../../server/src/model/opinions';
import { similarPerfumes } from '../../server/src/model/similar';
import { trainModel } from '../../server/src/model/train';
import { checkExtremes, type Votes } from './extremes';
import { readPerfumes, readRows } from './files';
import { brandMates, createTfIdfPeer } from './peers';
import { mean, spearman } from './statistics';

function axisCorrelations(model: Model, votes: Votes): number[] {
  const pairs = [...votes].flatMap(([id, voted]) =>
    positionsOf(model, [id]).map(perfume => ({ voted, ours: vectorOf(model.axes, perfume) })),
  );
  return POLES.map((_, axis) =>
    spearman(
      pairs.map(({ ours }) => ours[axis]),
      pairs.map(({ voted }) => voted[axis]),
    ),
  );
}

/** What is learned from the catalogue alone, against people's votes on those perfumes. */
export async function evaluateCommunity(folder: string) {
  const perfumes = await readPerfumes(path.join(folder, 'perfumes.csv'));
  const model = trainModel({ notes: NOTES, perfumes, members: [] });
  const peer = createTfIdfPeer(model, perfumes);

  const reminders = groupBy(readRows(path.join(folder, 'reminds-of.csv')), ({ id }) => id);
  const recallOf = (similarTo: (id: string, leftOut: number[]) => string[]) =>
    mean(
      [...reminders].map(([id, pairs]) => {
        const similar = similarTo(id, brandMates(model, positionsOf(model, [id])));
        return mean(pairs.map(pair => Number(similar.includes(pair.other_id))));
      }),
    );
  const votes: Votes = new Map(
    readRows(path.join(folder, 'axes.csv')).map(row => [
      row.id,
      POLES.map(([, pole]) => Number(row[pole])),
    ]),
  );

  return {
    similarRecall: {
      ours: recallOf((id, leftOut) => similarPerfumes(model, id, leftOut)),
      tfIdf: recallOf((id, leftOut) => peer([id], leftOut)),
    },
    axes: axisCorrelations(model, votes),
    extremes: checkExtremes(model, votes),
  };
}
