import type { Database } from '#database/database.js';

export interface QuotaKey {
  userId: string;
  beirutDate: string;
}

export function getQuestionCount(database: Database, quotaKey: QuotaKey): number {
  const row = database.findRow<{ questionCount: number }>(
    `SELECT question_count AS questionCount FROM question_quotas
     WHERE user_id = @userId AND beirut_date = @beirutDate`,
    quotaKey,
  );
  return row?.questionCount ?? 0;
}

/** Returns false, and changes nothing, if the day's count has reached limit. */
export function incrementQuestionCount(database: Database, quotaKey: QuotaKey, limit: number): boolean {
  const changedRowCount = database.runStatement(
    `INSERT INTO question_quotas (user_id, beirut_date, question_count) VALUES (@userId, @beirutDate, 1)
     ON CONFLICT (user_id) DO UPDATE SET
       question_count = iif(beirut_date = @beirutDate, question_count + 1, 1), beirut_date = @beirutDate
     WHERE beirut_date <> @beirutDate OR question_count < @limit`,
    { ...quotaKey, limit },
  );
  return changedRowCount === 1;
}

export function decrementQuestionCount(database: Database, quotaKey: QuotaKey): void {
  database.runStatement(
    `UPDATE question_quotas SET question_count = question_count - 1
     WHERE user_id = @userId AND beirut_date = @beirutDate`,
    quotaKey,
  );
}
