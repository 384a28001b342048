import type {Letter} from './letters';

const SHAPE_GROUPS = [
  ['shaviyani', 'noonu', 'seenu', 'gnaviyani'],
  ['faafu', 'paviyani', 'laamu', 'daviyani'],
  ['thaa', 'chaviyani', 'taviyani'],
  ['dhaalu', 'javiyani', 'gaafu'],
  ['raa', 'zaviyani'],
  ['baa', 'taviyani'],
  ['kaafu', 'alifu'],
  ['alifu', 'yaa'],
  ['haa', 'lhaviyani', 'meemu', 'vaavu'],
];

const SOUND_GROUPS = [
  ['laamu', 'lhaviyani'],
  ['dhaalu', 'daviyani'],
  ['thaa', 'taviyani'],
  ['seenu', 'shaviyani'],
  ['noonu', 'gnaviyani'],
];

function areInSameGroup(
  groups: string[][],
  first: Letter,
  second: Letter,
): boolean {
  return groups.some(
    group =>
      group.includes(first.nameLatin) && group.includes(second.nameLatin),
  );
}

export function haveSimilarShape(first: Letter, second: Letter): boolean {
  return areInSameGroup(SHAPE_GROUPS, first, second);
}

export function haveSimilarSound(first: Letter, second: Letter): boolean {
  return areInSameGroup(SOUND_GROUPS, first, second);
}
