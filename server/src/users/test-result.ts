import type { OptionalTestResult, TestResult } from '../../../shared/responses/accounts';
import { type AxisScores, scentCodeOf, topFamiliesOf } from '../../../shared/taste';

export const scoresFromColumn = ([a, b, c, d]: number[]): AxisScores => ({ a, b, c, d });

export function testResultOf(axisScores: AxisScores): TestResult {
  return { scentCode: scentCodeOf(axisScores), axisScores, topFamilies: topFamiliesOf(axisScores) };
}

export function storedTestResult(column: number[] | null): OptionalTestResult {
  return column
    ? testResultOf(scoresFromColumn(column))
    : { scentCode: null, axisScores: null, topFamilies: null };
}
