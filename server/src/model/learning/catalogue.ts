import { NOTE_FAMILIES } from '../../../../shared/enums';
import { foldWords } from '../../catalogue/fold';
import { resolveNote } from '../../catalogue/notes/resolve-note';
import { isSideProduct } from '../../catalogue/product-form';
import type { CataloguePerfume, TrainingInput } from '../inputs';
import { numbered } from '../math/numbers';
import type { Catalogue } from '../model';
import { learnAxes } from './axes';
import { learnLines, learnProducts, nameWordsOf } from './names';
import { learnEras, learnGenders } from './scales';
import { learnScents } from './scents';
import { equalTerms, indexTerms, type Terms } from './terms';

/** About as many perfumes as good shops stock between them. */
const WELL_KNOWN = 3000;
/** Term weights, relative to 1 for an ordinary note. */
const STRENGTH = { noteInName: 2, leadingNote: 1.4, brand: 0.5, nameWord: 0.4 };
/** Fame counts mostly at the top: ten votes or a hundred make little difference. */
const FAME_CURVE = 3;

function isRecommendable({ noteIds, productType }: CataloguePerfume): boolean {
  return noteIds.length > 0 && !isSideProduct(productType);
}

/** Ids only settle ties between like rows, so one file gives the same lists in any database. */
function bestKnownFirst(perfumes: CataloguePerfume[]): CataloguePerfume[] {
  return perfumes
    .map(perfume => {
      const { brand, name, year, concentration, noteIds, id } = perfume;
      return { perfume, key: [name, brand, year, concentration, noteIds, id].join('\n') };
    })
    .sort(
      (one, other) =>
        other.perfume.popularity - one.perfume.popularity || (one.key < other.key ? -1 : 1),
    )
    .map(({ perfume }) => perfume);
}

/** A note counts more if it is in the perfume's name, or is the first of its tier. */
function buildNoteTerms({
  name,
  noteIds,
  topNotes,
  heartNotes,
  baseNotes,
}: CataloguePerfume): Terms {
  const resolveNoteId = (spelling?: string) => spelling && resolveNote(spelling)?.id;
  const idsInName = foldWords(name).map(resolveNoteId);
  const leadingIds = [topNotes[0], heartNotes[0], baseNotes[0]].map(resolveNoteId);
  const getStrength = (noteId: string) => {
    if (idsInName.includes(noteId)) {
      return STRENGTH.noteInName;
    }
    return leadingIds.includes(noteId) ? STRENGTH.leadingNote : 1;
  };
  return new Map(noteIds.map(noteId => [noteId, getStrength(noteId)]));
}

/** What the facts that a source leaves out are predicted from. */
function traitsOf(perfume: CataloguePerfume): Terms {
  const traits = buildNoteTerms(perfume).set(`brand ${perfume.brand}`, STRENGTH.brand);
  nameWordsOf(perfume).forEach(word => traits.set(`word ${word}`, STRENGTH.nameWord));
  return traits;
}

function learnFame(perfumes: CataloguePerfume[]): Float32Array {
  const most = perfumes.reduce((top, { popularity }) => Math.max(top, popularity), 1);
  return Float32Array.from(
    perfumes,
    ({ popularity }) => (Math.log1p(popularity) / Math.log1p(most)) ** FAME_CURVE,
  );
}

export function learnCatalogue(input: Omit<TrainingInput, 'members'>): Catalogue {
  const recommendable = bestKnownFirst(input.perfumes.filter(isRecommendable));
  const others = bestKnownFirst(input.perfumes.filter(perfume => !isRecommendable(perfume)));
  const perfumes = [...recommendable, ...others];
  const wellKnownFrom = recommendable.at(WELL_KNOWN)?.popularity ?? 0;

  const brands = numbered(perfumes.map(({ brand }) => brand));
  const brandSizes = new Int32Array(new Set(brands).size);
  brands.forEach(brand => brandSizes[brand]++);
  const traits = indexTerms(perfumes, traitsOf).byTerm;

  const known = {
    ids: perfumes.map(({ id }) => id),
    positions: new Map(perfumes.map(({ id }, position) => [id, position])),
    recommendableCount: recommendable.length,
    wellKnownCount: recommendable.filter(({ popularity }) => popularity >= wellKnownFrom).length,
    brands,
    brandSizes,
    lines: learnLines(perfumes),
    products: learnProducts(perfumes),
    notes: indexTerms(perfumes, buildNoteTerms),
    noteFamilies: new Map(input.notes.map(({ id, family }) => [id, family])),
    nameWords: indexTerms(perfumes, perfume => equalTerms(nameWordsOf(perfume))),
    scents: learnScents(perfumes, traits),
    leadFamilies: Int32Array.from(perfumes, ({ families }) => NOTE_FAMILIES.indexOf(families[0])),
    fame: learnFame(perfumes),
    discontinued: Float32Array.from(perfumes, ({ discontinued }) => Number(discontinued)),
    eras: learnEras(perfumes, traits),
    genders: learnGenders(perfumes),
  };
  return { ...known, ...learnAxes(perfumes, known, traits) };
}
