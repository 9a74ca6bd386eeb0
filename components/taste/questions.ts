import {
  book,
  candle,
  cat,
  danceFloor,
  fireworks,
  jacket,
  jumper,
  peacock,
} from './pictures/boldness';
import {
  armchair,
  bird,
  cello,
  forest,
  hammock,
  meadow,
  midnight,
  sunrise,
} from './pictures/depth';
import {
  bath,
  cake,
  funfair,
  herbs,
  honey,
  iceCream,
  laundry,
  notebook,
} from './pictures/sweetness';
import { autumn, dunes, fire, lemonade, peaks, rain, seaside, tea } from './pictures/warmth';

/** The questions take turns at warmth, depth, sweetness and boldness. B is the answer that scores. */
export const QUESTIONS = [
  { topic: 'drink', A: lemonade, B: tea },
  { topic: 'walk', A: meadow, B: forest },
  { topic: 'home', A: laundry, B: cake },
  { topic: 'saturday', A: book, B: danceFloor },

  { topic: 'view', A: peaks, B: dunes },
  { topic: 'hour', A: sunrise, B: midnight },
  { topic: 'treat', A: bath, B: iceCream },
  { topic: 'outfit', A: jumper, B: jacket },

  { topic: 'evening', A: seaside, B: fire },
  { topic: 'seat', A: hammock, B: armchair },
  { topic: 'market', A: herbs, B: honey },
  { topic: 'light', A: candle, B: fireworks },

  { topic: 'weather', A: rain, B: autumn },
  { topic: 'sound', A: bird, B: cello },
  { topic: 'memory', A: notebook, B: funfair },
  { topic: 'animal', A: cat, B: peacock },
] as const;
