import {partition, shuffle, sortBy} from 'es-toolkit/array';
import {clamp} from 'es-toolkit/math';
import {isLetter, type Letter} from '../content/letters';
import {STARTER_WORDS} from '../content/starterWords';
import {WORDS, type Word} from '../content/words';
import {applyAnswer, isDue, isMastered, postponeReview} from './leitner';
import {
  getGameProgress,
  getTotalRoundCount,
  type ChildProgress,
} from './progress';
import type {CompletedRound, Difficulty, GameId} from './types';

const NEW_ITEMS_PER_ROUND = 3;

// A new item moves by up to this many positions in the teaching order. The
// range grows so that play without counted answers also reaches later items.
const INITIAL_JITTER = 6;
const JITTER_PER_ROUND = 2;

const NEUTRAL_STAR_COUNT = 2;
const HARD_SKILL_LEVEL = 3;
const MAX_SKILL_LEVEL = 5;

/** Within one pool, items of lower rank are introduced first. */
function getTeachingRank(item: Letter | Word): number {
  if (isLetter(item)) {
    return item.index;
  }
  if (item.category !== 'object') {
    return WORDS.indexOf(item);
  }
  const starterIndex = STARTER_WORDS.indexOf(item);
  return starterIndex === -1
    ? STARTER_WORDS.length + item.thaana.length
    : starterIndex;
}

function orderNewItems<Item extends Letter | Word>(
  items: readonly Item[],
  progress: ChildProgress,
): Item[] {
  const jitter =
    INITIAL_JITTER + JITTER_PER_ROUND * getTotalRoundCount(progress);
  const entries = sortBy(items, [getTeachingRank]).map((item, index) => ({
    item,
    isUnseenLetter:
      isLetter(item) && !progress.seenLetterIndexes.has(item.index),
    position: index + Math.random() * jitter,
  }));
  return sortBy(entries, ['isUnseenLetter', 'position']).map(
    entry => entry.item,
  );
}

/**
 * Returns the whole pool in priority order: due items from the lowest box up,
 * a few new items, items not yet due (mastered ones last), other new items.
 */
export function prioritizeCandidates<Item extends Letter | Word>(
  pool: readonly Item[],
  progress: ChildProgress,
): Item[] {
  const roundCount = getTotalRoundCount(progress);
  const items = shuffle(pool);
  const newItems = orderNewItems(
    items.filter(item => !progress.answerHistories.has(item.contentId)),
    progress,
  );
  const reviews = items.flatMap(item => {
    const history = progress.answerHistories.get(item.contentId);
    return history ? [{item, history}] : [];
  });
  const [dueReviews, earlyReviews] = partition(reviews, ({history}) =>
    isDue(history, roundCount),
  );
  const dueItems = sortBy(dueReviews, [({history}) => history.box]).map(
    review => review.item,
  );
  const earlyItems = sortBy(earlyReviews, [
    ({history}) => isMastered(history),
  ]).map(review => review.item);

  return [
    ...dueItems,
    ...newItems.slice(0, NEW_ITEMS_PER_ROUND),
    ...earlyItems,
    ...newItems.slice(NEW_ITEMS_PER_ROUND),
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
    const {contentId} = answer;
    const history = answerHistories.get(contentId);
    if (!answer.isAssisted) {
      answerHistories.set(contentId, applyAnswer(history, answer, roundCount));
    } else if (history) {
      answerHistories.set(contentId, postponeReview(history, roundCount));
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
