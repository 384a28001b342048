import {getWord, type Word} from './words';

/**
 * Short words that a small child already says, in the order in which practice
 * introduces them. Neighbours differ in topic. The choice is model-labelled.
 */
export const STARTER_WORDS: readonly Word[] = [
  'fish',
  'house',
  'mother',
  'flower',
  'cat',
  'eye',
  'ball',
  'egg',
  'father',
  'sun',
  'dhoni',
  'book',
  'milk',
  'hand',
  'star',
  'bird',
  'car',
  'door',
  'turtle',
  'water',
  'tree',
  'mango',
  'drum',
  'bus',
  'moon',
  'grandmother',
  'bed',
  'shell',
  'rice',
  'shoe',
].map(getWord);
