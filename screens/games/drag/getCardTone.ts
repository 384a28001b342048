import {TONES, type Tone} from '../../../config/theme';

/** A card is white until it is solved, and then a pale shade of tone. */
export function getCardTone(tone: Tone, isSolved: boolean): Tone {
  return isSolved ? {...tone, base: tone.tint, edge: tone.base} : TONES.white;
}
