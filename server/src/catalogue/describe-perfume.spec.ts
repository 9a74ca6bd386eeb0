import { describePerfume } from './describe-perfume';
import { isSideProduct } from './product-form';

const described = facts => describePerfume({ brand: 'Aster', name: 'Vesper', ...facts });

describe('describing a perfume', () => {
  it('keeps notes as written, also unknown ones, beside the ids of the known', () => {
    const notes = { top: ['Indian oud'], heart: ['Moon dust'], base: ['Agarwood', 'Rose'] };
    expect(described({ notes })).toMatchObject({
      topNotes: ['Indian oud'],
      heartNotes: ['Moon dust'],
      baseNotes: ['Agarwood', 'Rose'],
      noteIds: ['oud', 'rose'],
    });
  });

  it.each([
    ['Vesper pour Homme', 'masculine'],
    ["L'Homme", 'masculine'],
    ['Vesper for Her', 'feminine'],
    ['Vesper Woman', 'feminine'],
    ['Vesper for Women and Men', 'shared'],
    ['Roman Heritage', 'shared'],
  ])('reads the gender lean of "%s" as %s', (name, genderLean) => {
    expect(described({ name }).genderLean).toBe(genderLean);
  });

  it('prefers a stated gender lean and stated moods', () => {
    const facts = { name: 'For Him', genderLean: 'shared', accords: ['citrus'], moods: ['calm'] };
    expect(described(facts)).toMatchObject({ genderLean: 'shared', moods: ['calm'] });
  });

  it.each([
    [
      { accords: ['citrus', 'floral', 'fresh', 'woody'] },
      ['citrus', 'floral', 'fresh'],
      ['uplifting', 'romantic'],
    ],
    [
      { notes: { top: ['Lemon'], heart: ['Leather'], base: ['Smoke', 'Tobacco'] } },
      ['leather'],
      ['mysterious'],
    ],
    [{}, [], []],
  ])('derives families and moods from %j', (facts, families, moods) => {
    expect(described(facts)).toMatchObject({ families, moods });
  });

  it.each([
    ['edt', 'EDT'],
    ['Eau de Parfum Intense', 'EDP'],
    ['Cologne', 'EDC'],
    ['Extrait de Parfum', 'parfum'],
    ['Other', 'other'],
    [undefined, 'other'],
  ])('reads the concentration "%s" as %s', (form, concentration) => {
    expect(described({ form })).toMatchObject({ concentration, productType: null });
  });

  it.each([
    ['After Shave Eau de Cologne', true],
    ['Lotion Après-Rasage', true],
    ['Body Spray', true],
    ['Parfum Cheveux', true],
    ['Solid Perfume', true],
    ['Perfume Oil', false],
    ['Eau Fraîche', false],
  ])('keeps the product type "%s" (side product: %s)', (form, isSide) => {
    expect(described({ form })).toMatchObject({ concentration: 'other', productType: form });
    expect(isSideProduct(form)).toBe(isSide);
  });
});
