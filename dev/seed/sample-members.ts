import type { Role, Shelf } from '../../shared/enums';

export interface SampleMember {
  role?: Role;
  /** Warmth, depth, sweetness and boldness, each 0 to 4. */
  scores: number[];
  /** Perfume names from the starter catalogue. */
  shelves: Record<Shelf, string[]>;
  follows: string[];
}

export const sampleAddress = (nickname: string) => `${nickname}@scentiform.test`;

/** Invented people, by nickname. */
export const SAMPLE_MEMBERS: Record<string, SampleMember> = {
  amber_hours: {
    scores: [4, 3, 2, 1],
    shelves: {
      owned: ['Shalimar', 'Grand Soir', 'Chergui', 'Replica - By the Fireplace'],
      wishlist: ['Ambre Sultan', 'Musc Ravageur'],
      tried: ['Baccarat Rouge 540', 'Tobacco Vanille', 'Sauvage'],
    },
    follows: ['oud_and_ink', 'praline'],
  },
  oud_and_ink: {
    scores: [4, 4, 1, 4],
    shelves: {
      owned: ['Oud Wood', 'Ombre Nomade', 'Tuscan Leather', 'Encre Noire', 'Chergui'],
      wishlist: ['Interlude Man'],
      tried: ['Aventus', 'Shalimar'],
    },
    follows: ['amber_hours'],
  },
  praline: {
    scores: [3, 1, 4, 3],
    shelves: {
      owned: ['Black Opium', 'Candy', "Angels' Share", 'Baccarat Rouge 540'],
      wishlist: ['Lost Cherry', 'Tobacco Vanille'],
      tried: ['Angel', 'N°5'],
    },
    follows: ['amber_hours', 'peony_post'],
  },
  saltwater: {
    scores: [0, 0, 0, 1],
    shelves: {
      owned: ['Wood Sage & Sea Salt', 'Light Blue', 'CK One', 'Colonia'],
      wishlist: ['Neroli Portofino'],
      tried: ['Bleu de Chanel', 'Baccarat Rouge 540'],
    },
    follows: ['fig_leaf'],
  },
  fig_leaf: {
    scores: [1, 3, 0, 0],
    shelves: {
      owned: ['Philosykos', "Terre d'Hermès", 'Un Jardin sur le Nil', 'Colonia'],
      wishlist: ['Tam Dao'],
      tried: ['Encre Noire', 'Oud Wood'],
    },
    follows: ['saltwater', 'oud_and_ink'],
  },
  peony_post: {
    scores: [1, 1, 3, 2],
    shelves: {
      owned: ['Delina', "J'adore", 'Coco Mademoiselle', 'N°5'],
      wishlist: ['Portrait of a Lady'],
      tried: ['Daisy', 'Candy'],
    },
    follows: ['praline', 'amber_hours'],
  },
  moderator: {
    role: 'moderator',
    scores: [2, 2, 1, 1],
    shelves: { owned: ['Santal 33', "Terre d'Hermès"], wishlist: ['Mitsouko'], tried: ['Chergui'] },
    follows: [],
  },
};
