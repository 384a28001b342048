import {sortBy} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import {LETTERS, type Letter} from '../content/letters';
import {TOPICS, type Topic} from '../content/topics';
import {WORDS, type Word} from '../content/words';
import {getMinutesUsed} from './allowance';
import {getLocalDate, listRecentDates} from './dates';
import {isMastered} from './leitner';
import {getTotalRoundCount, type ChildProgress} from './progress';
import type {DailyUsage, RoundResult} from './types';

export const REPORT_DAY_COUNT = 7;
const MAX_PRACTICE_ITEM_COUNT = 6;
const GROUP_TITLES = ['Today', 'Yesterday', 'Earlier'] as const;

export const LETTER_STATUSES = ['new', 'seen', 'traced', 'mastered'] as const;
export type LetterStatus = (typeof LETTER_STATUSES)[number];

export interface TopicProgress {
  topic: Topic;
  wordCount: number;
  learnedCount: number;
  /** Words with at least one counted answer, the learned ones included. */
  startedCount: number;
}

export interface DailyMinutes {
  date: string;
  minutes: number;
}

export interface ResultGroup {
  title: (typeof GROUP_TITLES)[number];
  results: RoundResult[];
}

interface ReportRecords {
  progress: ChildProgress;
  usage: readonly DailyUsage[];
  /** Newest first. */
  recentResults: readonly RoundResult[];
}

export interface Report {
  isEmpty: boolean;
  roundCount: number;
  masteredLetterCount: number;
  learnedWordCount: number;
  /** In alphabet order. */
  letterStatuses: LetterStatus[];
  topics: TopicProgress[];
  practiceItems: (Letter | Word)[];
  days: DailyMinutes[];
  resultGroups: ResultGroup[];
}

function getLetterStatus(
  letter: Letter,
  progress: ChildProgress,
): LetterStatus {
  const history = progress.answerHistories.get(letter.contentId);
  if (isMastered(history)) {
    return 'mastered';
  }
  if (progress.tracedLetterIndexes.has(letter.index)) {
    return 'traced';
  }
  return history || progress.seenLetterIndexes.has(letter.index)
    ? 'seen'
    : 'new';
}

function getTopicProgress(
  topic: Topic,
  progress: ChildProgress,
): TopicProgress {
  const words = WORDS.filter(word => word.topic === topic.id);
  const histories = words.flatMap(
    word => progress.answerHistories.get(word.contentId) ?? [],
  );
  return {
    topic,
    wordCount: words.length,
    learnedCount: histories.filter(isMastered).length,
    startedCount: histories.length,
  };
}

/** Returns missed, unmastered items: lowest box first, then most missed. */
function listPracticeItems(progress: ChildProgress): (Letter | Word)[] {
  const entries = [...LETTERS, ...WORDS].flatMap(item => {
    const history = progress.answerHistories.get(item.contentId);
    const needsPractice =
      history && history.wrongCount > 0 && !isMastered(history);
    return needsPractice ? [{item, history}] : [];
  });
  return sortBy(entries, [
    ({history}) => history.box,
    ({history}) => -history.wrongCount,
  ])
    .slice(0, MAX_PRACTICE_ITEM_COUNT)
    .map(entry => entry.item);
}

function listDailyMinutes(
  usage: readonly DailyUsage[],
  nowMs: number,
): DailyMinutes[] {
  return listRecentDates(REPORT_DAY_COUNT, nowMs).map(date => {
    const dailyUsage = usage.find(row => row.date === date);
    return {date, minutes: dailyUsage ? getMinutesUsed(dailyUsage) : 0};
  });
}

function groupResults(
  results: readonly RoundResult[],
  nowMs: number,
): ResultGroup[] {
  const [yesterday, today] = listRecentDates(2, nowMs);
  const titlesByDate = {[today]: 'Today', [yesterday]: 'Yesterday'};
  const getTitle = (result: RoundResult): string =>
    titlesByDate[getLocalDate(Date.parse(result.startedAt))] ?? 'Earlier';
  return GROUP_TITLES.map(title => ({
    title,
    results: results.filter(result => getTitle(result) === title),
  })).filter(group => group.results.length > 0);
}

export function createReport(
  {progress, usage, recentResults}: ReportRecords,
  nowMs: number,
): Report {
  const roundCount = getTotalRoundCount(progress);
  const letterStatuses = LETTERS.map(letter =>
    getLetterStatus(letter, progress),
  );
  const topics = TOPICS.map(topic => getTopicProgress(topic, progress));
  const days = listDailyMinutes(usage, nowMs);
  return {
    isEmpty:
      roundCount === 0 &&
      letterStatuses.every(status => status === 'new') &&
      days.every(day => day.minutes === 0),
    roundCount,
    masteredLetterCount: letterStatuses.filter(status => status === 'mastered')
      .length,
    learnedWordCount: sumBy(topics, topic => topic.learnedCount),
    letterStatuses,
    topics,
    practiceItems: listPracticeItems(progress),
    days,
    resultGroups: groupResults(recentResults, nowMs),
  };
}
