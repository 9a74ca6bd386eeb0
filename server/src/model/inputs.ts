import type { Concentration, GenderLean, NoteFamily, Shelf } from '../../../shared/enums';
import type { AxisScores } from '../../../shared/taste';

export interface CataloguePerfume {
  id: string;
  /** The brand's name. */
  brand: string;
  name: string;
  year: number | null;
  concentration: Concentration;
  /** Set only for a side product, such as an after-shave. */
  productType: string | null;
  topNotes: string[];
  heartNotes: string[];
  baseNotes: string[];
  noteIds: string[];
  accords: string[];
  families: NoteFamily[];
  genderLean: GenderLean;
  discontinued: boolean;
  popularity: number;
}

export type Signal = Shelf | 'viewed' | 'dismissed' | `rated${1 | 2 | 3 | 4 | 5}`;

/** All that the model knows of a member. It holds no id and no time. */
export interface Member {
  axisScores: AxisScores | null;
  /** Perfume ids, in any order. Repeats and unknown ids are ignored. */
  history: Partial<Record<Signal, string[]>>;
}

export interface TrainingInput {
  notes: readonly { id: string; family: NoteFamily }[];
  perfumes: readonly CataloguePerfume[];
  members: Iterable<Member>;
}
