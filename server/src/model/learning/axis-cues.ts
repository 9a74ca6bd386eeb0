import type { Concentration } from '../../../../shared/enums';
import type { Pole } from '../evidence';

// Model-labelled: what the axes mean in a perfumer's words. Training carries it to other terms.

const wordSet = (words: string) => new Set(words.split(/\s+/));

/** How warm, deep, sweet and bold each accord is, from -1 to 1. */
export const ACCORD_CUES = new Map(
  Object.entries({
    fresh: [-1, -1, -0.4, -0.6],
    citrus: [-0.8, -0.7, -0.3, -0.4],
    aquatic: [-1, -0.8, -0.5, -0.3],
    marine: [-1, -0.8, -0.5, -0.3],
    green: [-0.5, -0.6, -0.7, -0.3],
    aromatic: [-0.3, -0.2, -0.6, 0],
    'fresh spicy': [-0.3, -0.2, -0.6, 0],
    fougère: [0, 0, -0.7, 0.3],
    floral: [-0.2, -0.3, -0.2, -0.1],
    'white floral': [-0.1, 0, 0, 0.3],
    fruity: [-0.3, -0.2, 0.8, 0],
    synthetic: [0, 0, 0, 0],
    musk: [0, -0.2, -0.1, -0.5],
    powdery: [0.2, 0, 0.1, -0.2],
    creamy: [0.1, 0, 0.4, -0.1],
    sweet: [0.5, 0.4, 1, 0.3],
    vanilla: [0.8, 0.5, 0.9, 0.3],
    gourmand: [0.9, 0.6, 1, 0.4],
    amber: [1, 1, 0.1, 0.8],
    resinous: [0.8, 0.7, -0.1, 0.4],
    balsamic: [0.8, 0.7, 0.1, 0.4],
    spicy: [0.7, 0.6, -0.4, 0.4],
    'warm spicy': [0.9, 0.7, 0, 0.5],
    woody: [0.4, 0.4, -0.5, 0.1],
    earthy: [0.4, 0.4, -0.5, 0.4],
    chypre: [0.3, 0.3, -0.6, 0.6],
    oud: [0.9, 1, -0.3, 0.9],
    smoky: [0.8, 0.9, -0.4, 0.6],
    leather: [0.8, 1, -0.4, 0.7],
    animalic: [0.7, 0.8, -0.3, 0.9],
  }),
);

/** The notes, or whole families, that speak for each pole. */
export const NOTE_CUES: Record<Pole, Set<string>> = {
  fresh: wordSet(`aquatic-notes marine-notes ozonic-notes salt seaweed mint lemon lime grapefruit
    yuzu verbena neroli petitgrain cucumber melon watermelon green-tea grass green-notes lotus
    water-lily freesia ice coconut tiare bamboo`),
  warm: wordSet(`amber vanilla tonka-bean cinnamon clove tobacco oud leather patchouli caramel
    praline honey cocoa chocolate coffee rum cognac saffron plum`),
  light: wordSet(`aquatic-notes marine-notes ozonic-notes lemon lime grapefruit yuzu verbena neroli
    petitgrain cucumber melon watermelon green-tea tea grass green-notes lotus water-lily freesia
    peony lily-of-the-valley white-musk cherry-blossom bamboo`),
  deep: wordSet(`amber leather oud patchouli saffron coffee rum cognac plum tuberose vanilla
    tonka-bean cinnamon cocoa chocolate civet liquorice`),
  clean: wordSet(`aldehydes linen lavender vetiver galbanum rosemary cypress petitgrain tea
    marine-notes`),
  sweet: wordSet(`gourmand passion-fruit pear pineapple`),
  quiet: wordSet(`white-musk ambrette tea green-tea linen rice powdery-notes lemon verbena neroli
    aquatic-notes water-lily freesia peony cherry-blossom bamboo cucumber`),
  bold: wordSet(`leather oud tuberose patchouli saffron civet incense clove cinnamon honey coffee
    oakmoss aldehydes carnation ylang-ylang amberwood ambergris cumin caramel`),
};

export const HEAVY_NAME_WORDS = wordSet(
  'intense intenso extreme elixir absolu absolute noir noire black night nuit midnight dark oud gold',
);

export const AIRY_NAME_WORDS = wordSet(
  'eau fraiche fresh summer light aqua acqua sport cologne blue bleu sheer legere ete soleil sun ice',
);

export const CONCENTRATION_CUES: Record<Concentration, number> = {
  EDC: -1,
  EDT: -0.5,
  other: 0,
  EDP: 0.5,
  parfum: 1,
};
