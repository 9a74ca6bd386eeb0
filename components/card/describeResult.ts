import type { TFunction } from 'i18next';
import type { TestResult } from '../../shared/responses/accounts';
import { AXES, axisLean, MAX_AXIS_SCORE } from '../../shared/taste';

export type Trait = ReturnType<typeof traitsOf>[number];

/** What each of the code's four letters says. */
export function traitsOf({ scentCode, axisScores }: TestResult, t: TFunction) {
  return AXES.map((axis, index) => {
    const score = axisScores[axis];
    const side = axisLean(score) < 0 ? 'low' : 'high';
    const pole = t(`taste.axes.${axis}.${side}.pole`);
    const facts = { pole, measure: t(`taste.axes.${axis}.measure`), score, max: MAX_AXIS_SCORE };
    return {
      axis,
      score,
      pole,
      letter: scentCode[index],
      meaning: t(`taste.axes.${axis}.${side}.meaning`),
      writtenScore: t('taste.card.score', facts),
      spokenScore: t('taste.card.spokenScore', facts),
    };
  });
}

/** All that the card shows, for screen readers. */
export function spokenCard(result: TestResult, t: TFunction): string {
  const { scentCode, topFamilies } = result;
  return t('taste.card.spoken', {
    code: scentCode,
    title: t(`taste.identities.${scentCode}.title`),
    description: t(`taste.identities.${scentCode}.description`).replace('\n', ' '),
    scores: traitsOf(result, t)
      .map(trait => trait.spokenScore)
      .join(' '),
    families: topFamilies.map(family => t(`common.families.${family}`)).join(', '),
  });
}
