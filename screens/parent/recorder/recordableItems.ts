import {upperFirst} from 'es-toolkit/string';
import {getToneAt, type Tone} from '../../../config/theme';
import {LETTERS, type Letter} from '../../../content/letters';
import {TOPICS, type Topic} from '../../../content/topics';
import {WORDS} from '../../../content/words';
import type {Recording} from '../../../domain/types';

/** A letter or a word that a parent can record. */
export interface RecordableItem {
  contentId: string;
  topic: Topic;
  tone: Tone;
  /** The letter's name or the word's meaning, in Latin script. */
  title: string;
  /** The text that the parent says. */
  thaana: string;
  /** Undefined for a word. */
  letter?: Letter;
  /** Undefined for a letter, whose title is its romanization. */
  romanization?: string;
}

export const LETTERS_TOPIC: Topic = {
  id: 'letters',
  title: 'Letters',
  imageId: 'word-pencil',
};

export const RECORDABLE_TOPICS: readonly Topic[] = [LETTERS_TOPIC, ...TOPICS];

const ITEMS: readonly RecordableItem[] = [
  ...LETTERS.map(letter => ({
    contentId: letter.contentId,
    topic: LETTERS_TOPIC,
    tone: getToneAt(letter.index),
    title: upperFirst(letter.nameLatin),
    thaana: letter.nameThaana,
    letter,
  })),
  ...TOPICS.flatMap(topic =>
    WORDS.filter(word => word.topic === topic.id).map((word, index) => ({
      contentId: word.contentId,
      topic,
      tone: getToneAt(index),
      title: upperFirst(word.english),
      thaana: word.thaana,
      romanization: word.latin,
    })),
  ),
];

export function getTopicItems(topic: Topic): RecordableItem[] {
  return ITEMS.filter(item => item.topic === topic);
}

export function getUnrecordedItems(
  topic: Topic,
  recordings: ReadonlyMap<string, Recording>,
): RecordableItem[] {
  return getTopicItems(topic).filter(item => !recordings.has(item.contentId));
}

export function countRecordedItems(
  topic: Topic,
  recordings: ReadonlyMap<string, Recording>,
): number {
  return getTopicItems(topic).filter(item => recordings.has(item.contentId))
    .length;
}

/** Returns the first item without a recording, so that a parent can resume. */
export function getInitialItem(
  topic: Topic,
  recordings: ReadonlyMap<string, Recording>,
): RecordableItem {
  return getUnrecordedItems(topic, recordings)[0] ?? getTopicItems(topic)[0];
}

/** Returns undefined for the last item of a topic. */
export function getNextItem(item: RecordableItem): RecordableItem | undefined {
  const items = getTopicItems(item.topic);
  return items[items.indexOf(item) + 1];
}

/** Wraps from the last topic to the letters. */
export function getNextTopic(topic: Topic): Topic {
  const nextIndex = RECORDABLE_TOPICS.indexOf(topic) + 1;
  return RECORDABLE_TOPICS[nextIndex % RECORDABLE_TOPICS.length];
}
