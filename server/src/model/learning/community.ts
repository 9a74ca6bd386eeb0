import type { ScentCode } from '../../../../shared/taste';
import { groupBy } from '../../catalogue/group-by';
import { percentiles } from '../math/numbers';
import { addTo, buildSparse, mapRow, type Row, strongest } from '../math/sparse';
import type { Catalogue, Community } from '../model';
import { brandOpinions, liked } from '../opinions';
import { learnAudiences } from './audiences';
import { learnLinks } from './links';
import { scaleOf } from './scales';
import { QUORUM, type Voice } from './voices';

const FAVOURITES_PER_CODE = 1000;
const DOUBT = 5;

/** How many members chose each perfume, for those that reach the quorum. */
function countMembers(voices: Voice[], chosen: (opinions: Row) => Row): Row {
  const counts: Row = new Map();
  voices.forEach(({ opinions }) =>
    chosen(opinions).forEach((_, perfume) => addTo(counts, perfume, 1)),
  );
  return mapRow(counts, count => (count >= QUORUM ? count : 0));
}

function learnLikedByCode(voices: Voice[], fans: Row): Map<ScentCode, Row> {
  const likedByCode = new Map<ScentCode, Row>();
  for (const [code, group] of groupBy(voices, voice => voice.code)) {
    const lifts = mapRow(countMembers(group, liked), (count, perfume) => {
      const expected = ((fans.get(perfume) ?? 0) * group.length) / (voices.length + DOUBT);
      return Math.max(Math.log((count + DOUBT) / (expected + DOUBT)), 0);
    });
    if (code) {
      likedByCode.set(code, strongest(lifts, FAVOURITES_PER_CODE));
    }
  }
  return likedByCode;
}

/** Even a poor rating shows what kind of perfume a member seeks out. */
const tried = (opinions: Row) =>
  mapRow(opinions, opinion => (opinion < -0.6 ? 0.7 : Math.max(opinion, 0) ** 0.5));

export function learnCommunity(catalogue: Catalogue, voices: Voice[]): Community {
  const { ids, brandSizes } = catalogue;
  const byMember = (width: number, chosen: (opinions: Row) => Row) =>
    buildSparse(voices.length, width, member => chosen(voices[member].opinions));
  const perfumesTried = byMember(ids.length, tried);
  const brandsTried = byMember(brandSizes.length, opinions =>
    mapRow(brandOpinions(catalogue, tried(opinions)), total => Math.min(total, 1)),
  );
  const fans = countMembers(voices, liked);
  const triers = countMembers(voices, tried);

  return {
    likes: Float32Array.from(ids, (_, perfume) => Math.log1p(fans.get(perfume) ?? 0)),
    reach: scaleOf(percentiles(ids.map((_, perfume) => triers.get(perfume) ?? 0))),
    triedTogether: learnLinks(perfumesTried),
    likedTogether: learnLinks(byMember(ids.length, liked)),
    brandsTogether: learnLinks(brandsTried),
    audiences: learnAudiences(catalogue, perfumesTried, brandsTried),
    likedByCode: learnLikedByCode(voices, fans),
  };
}
