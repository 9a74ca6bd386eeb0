import type { GenderLean } from '../../../shared/enums';
import type { Perfume } from '../../../shared/responses/perfumes';
import { characterOf } from './character';
import { type Facts, noteSpellings } from './facts';
import { foldWords } from './fold';
import { resolveNote } from './notes/resolve-note';
import { productFormOf } from './product-form';

export interface PerfumeRecord extends Omit<
  Perfume,
  'id' | 'brandId' | 'brand' | 'imageUrl' | 'ratingAvg' | 'ratingCount'
> {
  noteIds: string[];
  popularity: number;
}

const MASCULINE =
  /\b(hommes?|man|mens?|him|uomo|hombre|homem|herren|monsieur|gentlem[ae]n|masculin[eo]?|(pour|per) lui|fur ihn)\b/;
const FEMININE =
  /\b(femmes?|woman|womens?|her|donna|mujer|mulher|damen|madame|mademoiselle|ladies|feminin[eo]?|pour elle|per lei|fur sie)\b/;

function genderLeanInName(name: string): GenderLean {
  const words = foldWords(name).join(' ');
  const masculine = MASCULINE.test(words);
  if (masculine === FEMININE.test(words)) {
    return 'shared';
  }
  return masculine ? 'masculine' : 'feminine';
}

/** Completes what the sources say with all that follows from it. */
export function describePerfume(facts: Facts): PerfumeRecord {
  const notes = [...new Set(noteSpellings(facts).flatMap(spelling => resolveNote(spelling) ?? []))];
  const accords = facts.accords ?? [];
  const { families, moods } = characterOf(accords, notes);
  return {
    name: facts.name,
    year: facts.year ?? null,
    ...productFormOf(facts.form),
    topNotes: facts.notes?.top ?? [],
    heartNotes: facts.notes?.heart ?? [],
    baseNotes: facts.notes?.base ?? [],
    noteIds: notes.map(note => note.id),
    accords,
    families,
    moods: facts.moods ?? moods,
    genderLean: facts.genderLean ?? genderLeanInName(facts.name),
    discontinued: facts.discontinued ?? false,
    popularity: facts.popularity ?? 0,
  };
}
