import type { NoteFamily } from '../../../shared/enums';
import type { ScentCode } from '../../../shared/taste';
import type { Embedding } from './math/embedding';
import type { Row, Sparse } from './math/sparse';
import type { Weights } from './ranking/weights';

/** Raise this when `Model` changes shape or meaning, so that a stored one is trained again. */
export const MODEL_FORMAT = 2;

/** Weighted terms of each perfume, as unit vectors, and the same by term. */
export interface TermIndex {
  terms: string[];
  byPerfume: Sparse;
  byTerm: Sparse;
}

/** Perfumes sorted into ordered bands, such as from old to new. */
export interface Scale {
  bands: Int32Array;
  /** The part of the catalogue that lies in each band. */
  shares: number[];
}

/** What is learned from the catalogue. A perfume is known by its position in `ids`. */
export interface Catalogue {
  ids: string[];
  positions: Map<string, number>;
  /** The perfumes that may be recommended come first, best known first. */
  recommendableCount: number;
  wellKnownCount: number;
  brands: Int32Array;
  brandSizes: Int32Array;
  /** Equal for a perfume and its flankers. */
  lines: Int32Array;
  /** Equal for the concentrations and editions of one perfume. */
  products: Int32Array;
  notes: TermIndex;
  noteFamilies: Map<string, NoteFamily>;
  nameWords: TermIndex;
  /** Unit vectors, close for perfumes that smell alike. */
  scents: Embedding;
  /** From -1 (fresh, light, clean, quiet) to 1 (warm, deep, sweet, bold). */
  axes: Embedding;
  /** The same for each of `notes.terms`. */
  noteAxes: Embedding;
  /** A position in `NOTE_FAMILIES`. */
  leadFamilies: Int32Array;
  /** From 0 to 1. */
  fame: Float32Array;
  /** 0 or 1. */
  discontinued: Float32Array;
  eras: Scale;
  /** From masculine to feminine. */
  genders: Scale;
}

/** What is learned from members. It holds only sums over several of them. */
export interface Community {
  /** `log1p` of the number of members who like a perfume. */
  likes: Float32Array;
  /** A perfume's smoothed mean opinion, relative to a typical one. */
  approval: Float32Array;
  /** From little known among members to widely known. */
  reach: Scale;
  triedTogether: Sparse;
  likedTogether: Sparse;
  brandsTogether: Sparse;
  /** Unit vectors, close for perfumes that draw the same kind of member. */
  audiences: Embedding;
  /** How much more than other members those with a code like a perfume. */
  likedByCode: Map<ScentCode, Row>;
}

/** Plain data that survives `v8.serialize`. */
export interface Model extends Catalogue, Community {
  weights: Weights;
  /** The part of each perfume's score that does not depend on the member. */
  priorScores: Float32Array;
}
