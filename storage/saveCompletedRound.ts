import uuid from 'react-native-uuid';
import {getGameProgress} from '../domain/progress';
import {applyRound} from '../domain/scheduler';
import type {CompletedRound} from '../domain/types';
import type {Database} from '../services/types';
import {buildAnswerHistoryUpsert} from './answerHistoryRepository';
import {buildStarIncrement} from './childRepository';
import {buildGameProgressUpsert} from './gameProgressRepository';
import {loadChildProgress} from './loadChildProgress';
import {buildResultInsert} from './roundResultRepository';

/** Saves the result, stars, game totals and answers in one transaction. */
export async function saveCompletedRound(
  database: Database,
  childId: string,
  round: CompletedRound,
): Promise<void> {
  const {firstAnswers, ...result} = round;
  const progress = applyRound(
    await loadChildProgress(database, childId),
    round,
  );
  const histories = firstAnswers.flatMap(
    answer => progress.answerHistories.get(answer.contentId) ?? [],
  );

  await database.executeBatch([
    buildResultInsert({...result, id: uuid.v4(), childId}),
    buildStarIncrement(childId, round.starsEarned),
    buildGameProgressUpsert(childId, getGameProgress(progress, round.gameId)),
    ...histories.map(history => buildAnswerHistoryUpsert(childId, history)),
  ]);
}
