import type { TFunction } from 'i18next';
import type { Perfume } from '../../shared/responses/perfumes';

/** "Eau de Parfum · 1925 · Feminine", without what is not known. */
export function describeEdition(perfume: Perfume, t: TFunction): string {
  const { concentration, productType, year, genderLean } = perfume;
  const form =
    concentration === 'other' ? productType : t(`common.concentrations.${concentration}`);
  return [form, year, t(`common.genders.${genderLean}`)].filter(Boolean).join(' · ');
}
