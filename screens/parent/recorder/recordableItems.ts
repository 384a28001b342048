import {upperFirst} from 'es-toolkit/string';
import {getToneAt, type Tone} from '../../../config/theme';
import {LETTERS, type Letter} from '../../../content/letters';
import {TOPICS, type Topic} from '../../../content/topics';
import {WORDS} from '../../../content/words';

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

/** Continues into the next topic, and wraps from the last word to the letters. */
export function getNextItem(item: RecordableItem): RecordableItem {
  return ITEMS[(ITEMS.indexOf(item) + 1) % ITEMS.length];
}
