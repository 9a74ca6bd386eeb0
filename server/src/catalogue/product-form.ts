import type { Concentration } from '../../../shared/enums';
import type { Perfume } from '../../../shared/responses/perfumes';
import { fold, foldWords } from './fold';

type ProductForm = Pick<Perfume, 'concentration' | 'productType'>;

const SIDE_PRODUCTS = [
  /shav(e|ing)|rasage|rasierwasser|barba\b/,
  /\b(body|corps|bath|shower|deo|all over|lotion|locion|toni(c|que))/,
  /\b(hair|cheveux|capelli|mist|brume|spritz|voile|fabric)/,
  /\b(solid|concret|stick|cream|crem[ae]|gel|balm|compact|cushion)/,
];

const CONCENTRATIONS: [Concentration, RegExp][] = [
  ['other', /\b(oil|olio|huile|attar)\b/],
  ['EDP', /\b(edp|eau de p[ae]rfume?|parfum de toilette|esprit de parfum)\b/],
  ['EDT', /\b(edt|eau de toilette|toilet water)\b/],
  ['EDC', /\b(edc|cologne|colonia)\b/],
  ['parfum', /\b(extrait|extract|estratto)|^(pure |le |concentrated )?(parfum|perfume|profumo)$/],
];

/** A concentration at the end of a longer name. "Le Parfum" and "Mon Parfum" are only names. */
export const CONCENTRATION_IN_NAME =
  /\s\(?(?:l['’ ])?(eau de (?:parfum|toilette|cologne)|extrait(?: de parfum)?|ed[ptc]|(?<!\b(?:le|de|du|un|mon|ce|the) )parfum)\)?$/i;

const SIDE_PRODUCT_IN_NAME =
  /\b(after[- ]?shave|apr[eè]s[- ]rasage|(?:body|hair|fragrance) (?:mist|spray|splash)|(?:hair|solid) perfume|deodorant)\b/i;

/** An after-shave, a body spray, a hair mist, a solid or the like: listed, but never recommended. */
export function isSideProduct(productType: string | null): boolean {
  const words = foldWords(productType ?? '').join(' ');
  return SIDE_PRODUCTS.some(pattern => pattern.test(words));
}

export function formInName(name: string): string | undefined {
  return (SIDE_PRODUCT_IN_NAME.exec(name) ?? CONCENTRATION_IN_NAME.exec(name))?.[1];
}

/** "Libre" as "Eau de Parfum Intense" is another perfume than Libre, known as Libre Intense. */
export function withEdition(name: string, form = ''): string {
  const edition = /^Eau de (?:Parfum|Toilette|Cologne) (.+)/i.exec(form)?.[1];
  const isMissing = edition && !isSideProduct(form) && !fold(name).endsWith(fold(edition));
  return isMissing ? `${name} ${edition}` : name;
}

export function productFormOf(form: string | null = null): ProductForm {
  const words = isSideProduct(form) ? '' : foldWords(form ?? '').join(' ');
  const concentration = CONCENTRATIONS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'other';
  const saysMore = concentration === 'other' && words !== 'other';
  return { concentration, productType: saysMore ? form : null };
}
