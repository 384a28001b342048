import type {AnswerHistory} from '../domain/progress';
import type {Database, SqlStatement} from '../services/types';

export function listAnswerHistories(
  database: Database,
  childId: string,
): Promise<AnswerHistory[]> {
  return database.execute<AnswerHistory>(
    `SELECT content_id AS contentId, correct_count AS correctCount,
      wrong_count AS wrongCount, box, due_round_count AS dueRoundCount
    FROM answer_history WHERE child_id = ?`,
    [childId],
  );
}

export function buildAnswerHistoryUpsert(
  childId: string,
  history: AnswerHistory,
): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO answer_history
      (child_id, content_id, correct_count, wrong_count, box, due_round_count)
    VALUES (?, ?, ?, ?, ?, ?)`,
    params: [
      childId,
      history.contentId,
      history.correctCount,
      history.wrongCount,
      history.box,
      history.dueRoundCount,
    ],
  };
}
