import type {ChildProgress} from '../domain/progress';
import type {Database} from '../services/types';
import {listAnswerHistories} from './answerHistoryRepository';
import {listGameProgress} from './gameProgressRepository';
import {loadLetterProgress} from './letterProgressRepository';

export async function loadChildProgress(
  database: Database,
  childId: string,
): Promise<ChildProgress> {
  const [letterProgress, histories, games] = await Promise.all([
    loadLetterProgress(database, childId),
    listAnswerHistories(database, childId),
    listGameProgress(database, childId),
  ]);
  return {
    ...letterProgress,
    answerHistories: new Map(
      histories.map(history => [history.contentId, history]),
    ),
    games: new Map(games.map(game => [game.gameId, game])),
  };
}
