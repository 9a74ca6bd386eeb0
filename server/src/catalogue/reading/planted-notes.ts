const WORDS = `
  acid, acridity, aged pepper, ash, asphalt, bilge, blimfark, bregnotrix, brine,
  burnt electronics, burnt toast, cabbage, carcass, carrion, charcoal, chemical, chlorine,
  clorpt, contamination, damp, dankness, decay, decomposing leaf, diesel, disgust, drenzlor,
  drindle, dust, fermented almond, filth, finglebop, fish, flabtus, flibtix, foulness, fume,
  funk, garbage, gasoline, glimzorith, glomtak, gorptik, grease, grebzor, grim, grimtak, grunge,
  gymwear, harshness, infestation, malodor, manure, melting plastic, mildew, mold,
  moldy leather, moldy wallpaper, moplonk, mothball, mud, must, nastiness, nausea, nebulonix,
  noxiousness, odor, offense, onion, plonktar, pollution, pungency, pungidity, putrescence,
  putridity, quarklox, quintozar, rancid oil, rancidness, rankness, repulse, rot, rotten egg,
  rotten onion, rotting flower, rubber, rust, scum, sewage, sewer, skunk, sludge, smog,
  sneerlax, snorplax, sock, sour milk, sourmilk, spoil, spoilage, spoiled meat, spoiled spice,
  stalebread, staleness, stench, stink, sulfur, swamp, tar, trungle, vexlim, vinegar, vorblex,
  vorplaxa, vorptal, xylophazq, zarbot, zarquon, zenthorium, zorplox`;

/** The public Parfumo file has made-up rows, and each holds one of these as a note. */
export const PLANTED_NOTES = new Set(WORDS.split(',').map(word => word.trim()));
