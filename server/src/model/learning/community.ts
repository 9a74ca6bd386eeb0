import type { ScentCode } from '../../../../shared/taste';
import { groupBy } from '../../catalogue/group-by';
import { percentiles, range } from '../math/numbers';
import {
  addTo,
  buildSparse,
  mapRow,
  mapRows,
  type Row,
  rowOf,
  type Sparse,
  strongest,
} from '../math/sparse';
import type { Catalogue, Community } from '../model';
import { brandOpinions, isView, liked, tried } from '../opinions';
import { learnAudiences } from './audiences';
import { learnLinks } from './links';
import { scaleOf } from './scales';
import { QUORUM, type Voices } from './voices';

const FAVOURITES_PER_CODE = 1000;
const DOUBT = 5;
/** A mean opinion is smoothed with `count` pseudo-observations of `mean`. */
const OPINION_PRIOR = { mean: 0.7, count: 5 };

/** How many members chose each perfume, for those that reach the quorum. */
function countMembers(byMember: Sparse): Row {
  const counts: Row = new Map();
  byMember.columns.forEach(perfume => addTo(counts, perfume, 1));
  return mapRow(counts, count => (count >= QUORUM ? count : 0));
}

function learnLikedByCode(
  { codes }: Voices,
  perfumesLiked: Sparse,
  fans: Row,
): Map<ScentCode, Row> {
  const likedByCode = new Map<ScentCode, Row>();
  for (const [code, members] of groupBy(range(codes.length), member => codes[member])) {
    if (code) {
      const theirLikes = buildSparse(members, perfumesLiked.width, member =>
        rowOf(perfumesLiked, member),
      );
      const lifts = mapRow(countMembers(theirLikes), (count, perfume) => {
        const expected = ((fans.get(perfume) ?? 0) * members.length) / (codes.length + DOUBT);
        return Math.max(Math.log((count + DOUBT) / (expected + DOUBT)), 0);
      });
      likedByCode.set(code, strongest(lifts, FAVOURITES_PER_CODE));
    }
  }
  return likedByCode;
}

function learnApproval({ width, columns, values: opinions }: Sparse): Float32Array {
  const memberCounts = new Int32Array(width);
  const deviations = new Float32Array(width);
  columns.forEach((perfume, entry) => {
    if (!isView(opinions[entry])) {
      memberCounts[perfume]++;
      deviations[perfume] += opinions[entry] - OPINION_PRIOR.mean;
    }
  });
  return Float32Array.from(memberCounts, (count, perfume) =>
    count >= QUORUM ? deviations[perfume] / (count + OPINION_PRIOR.count) : 0,
  );
}

export function learnCommunity(catalogue: Catalogue, voices: Voices): Community {
  const { ids, brandSizes } = catalogue;
  const perfumesLiked = mapRows(voices.opinions, liked);
  const perfumesTried = mapRows(voices.opinions, tried);
  const brandsTried = mapRows(
    perfumesTried,
    perfumes => mapRow(brandOpinions(catalogue, perfumes), total => Math.min(total, 1)),
    brandSizes.length,
  );
  const likeCounts = countMembers(perfumesLiked);
  const triedCounts = countMembers(perfumesTried);

  return {
    likes: Float32Array.from(ids.keys(), perfume => Math.log1p(likeCounts.get(perfume) ?? 0)),
    approval: learnApproval(voices.opinions),
    reach: scaleOf(percentiles(ids.map((_, perfume) => triedCounts.get(perfume) ?? 0))),
    triedTogether: learnLinks(perfumesTried),
    likedTogether: learnLinks(perfumesLiked, QUORUM),
    brandsTogether: learnLinks(brandsTried),
    audiences: learnAudiences(catalogue, perfumesTried, brandsTried),
    likedByCode: learnLikedByCode(voices, perfumesLiked, likeCounts),
  };
}
