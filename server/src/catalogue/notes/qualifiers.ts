import type { NoteFamily } from '../../../../shared/enums';
import { foldWords } from '../fold';

const ORIGINS = `
  african alaskan amalfi amazon american arabian argentinian asian assam atlas australian bengali
  borneo bourbon brazilian bulgarian burmese calabrian californian cambodian canadian canary islands
  ceylon ceylonese chinese colombian comorian corsican cuban east west egyptian english ethiopian
  european florentine florida french fujian gallic grasse greek guatemala guatemalan haitian
  hawaiian himalaya himalayan honduras indian indonesian iranian italian jamaican japanese java
  kashmiri laotian lebanon madagascan madagascar malabar malayan malaysian mediterranean mexican
  mongolian moroccan morrocan mysore namibian nepalese new caledonian nigerian omani oriental papua
  paraguayan persian peruvian philippine provençal la réunion roman russian siam siberian sicilian
  singapore somalian spanish sri lankan sumatra swiss tahitian taif texas thai tibetan timor tonkin
  tunisian turkish tuscan ugandan venezuelan vietnamese virginia virginian yemenite`;

const COLOURS = 'black blond blue brown dark golden green grey pink purple red silver white yellow';

const STATES = `
  animalic aromatic bitter night blooming candied creamy crisp crystal crystallised dried dry exotic
  fossilised fresh frosted frozen iced juicy light mineral precious ripe roasted salted sensual
  smoked soft sour star sweet toasted tropical true vegetal warm water watery wild`;

const EXTRACTS = 'absolute co2 concrete essence essential extract oil orpur otto resinoid tincture';

const PARTS = `
  accord bean cream juice liqueur nectar note peel pod pulp resin root seed skin sorbet syrup water
  zest`;

const LEADING_WORDS = new Set(foldWords(`${ORIGINS} ${COLOURS} ${STATES}`));
const TRAILING_WORDS = new Set(foldWords(`${EXTRACTS} ${PARTS}`));

/** "Lotus flower" is lotus and "Oak wood" is oak, but "Cherry wood" is no cherry. */
const TRAILING_WORDS_OF_FAMILY: Partial<Record<NoteFamily, string[]>> = {
  floral: ['blossom', 'bud', 'flower', 'petal'],
  woody: ['bark', 'tree', 'wood'],
  spicy: ['bark', 'bud'],
};

/** Whether a word before a note leaves it the same note, as in "Indian oud". */
export function mayPrecede(word: string): boolean {
  return LEADING_WORDS.has(word);
}

/** Whether a word after a note leaves it the same note, as in "Lemon zest". */
export function mayFollow(word: string, family: NoteFamily): boolean {
  return TRAILING_WORDS.has(word) || (TRAILING_WORDS_OF_FAMILY[family] ?? []).includes(word);
}
