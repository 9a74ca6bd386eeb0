import { Injectable } from '@nestjs/common';
import type { Choice } from '../../../shared/enums';
import type { TestResult } from '../../../shared/responses/accounts';
import { AXES, scoreAnswers } from '../../../shared/taste';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { endSet } from '../recommendations/set-store';
import { testResultOf } from '../users/test-result';

@Injectable()
export class TasteTestService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  submit(memberId: string, answers: Choice[]): Promise<TestResult> {
    const result = testResultOf(scoreAnswers(answers));
    return this.database.asMember(memberId, async tx => {
      await tx.rows(
        `INSERT INTO test_answers (user_id, question_no, choice, answered_at)
         SELECT $1, question_no, choice, $3 FROM unnest($2::text[]) WITH ORDINALITY given (choice, question_no)
         ON CONFLICT (user_id, question_no) DO UPDATE SET choice = excluded.choice, answered_at = $3`,
        [memberId, answers, this.clock.now()],
      );
      const changed = await tx.first(
        `UPDATE users SET scent_code = $2, axis_scores = $3
         WHERE id = $1 AND axis_scores IS DISTINCT FROM $3 RETURNING id`,
        [memberId, result.scentCode, AXES.map(axis => result.axisScores[axis])],
      );
      if (changed) {
        await endSet(tx, memberId);
      }
      return result;
    });
  }
}
