import {partition, shuffle, sortBy} from 'es-toolkit/array';
import {clamp} from 'es-toolkit/math';
import type {Letter} from '../content/letters';
import type {Word} from '../content/words';
import {applyAnswer, isDue} from './leitner';
import {
  getGameProgress,
  getTotalRoundCount,
  type ChildProgress,
} from './progress';
import type {CompletedRound, Difficulty, GameId} from './types';

const NEUTRAL_STAR_COUNT = 2;
const HARD_SKILL_LEVEL = 3;
const MAX_SKILL_LEVEL = 5;

/** Returns the whole pool, with the items to practise next at its start. */
export function prioritizeCandidates<Item extends Letter | Word>(
  pool: readonly Item[],
  progress: ChildProgress,
): Item[] {
  const roundCount = getTotalRoundCount(progress);
  const [dueItems, otherItems] = partition(shuffle(pool), item => {
    const history = progress.answerHistories.get(item.contentId);
    return history !== undefined && isDue(history, roundCount);
  });
  const getBox = (item: Item): number =>
    progress.answerHistories.get(item.contentId)?.box ?? 0;
  return [
    ...sortBy(dueItems, [getBox]),
    ...sortBy(otherItems, [
      getBox,
      item => ('index' in item ? item.index : item.syllables.length),
    ]),
  ];
}

export function getDifficulty(
  progress: ChildProgress,
  gameId: GameId,
): Difficulty {
  const {skillLevel} = getGameProgress(progress, gameId);
  return skillLevel >= HARD_SKILL_LEVEL ? 'hard' : 'easy';
}

export function applyRound(
  progress: ChildProgress,
  round: CompletedRound,
): ChildProgress {
  const roundCount = getTotalRoundCount(progress);
  const answerHistories = new Map(progress.answerHistories);
  for (const answer of round.firstAnswers) {
    if (!answer.isAssisted) {
      const history = answerHistories.get(answer.contentId);
      answerHistories.set(
        answer.contentId,
        applyAnswer(history, answer, roundCount),
      );
    }
  }

  const game = getGameProgress(progress, round.gameId);
  const skillChange = round.starsEarned - NEUTRAL_STAR_COUNT;
  const games = new Map(progress.games).set(round.gameId, {
    ...game,
    roundCount: game.roundCount + 1,
    skillLevel: clamp(game.skillLevel + skillChange, 0, MAX_SKILL_LEVEL),
  });
  return {...progress, answerHistories, games};
}
