import type {IconName} from '../../components/Icon';
import type {TilePiece} from '../../components/TileArt';
import {TONES, type Tone} from '../../config/theme';
import type {GameId} from '../../domain/types';
import {buildWordGame} from './buildWord';
import {coloursGame} from './colours';
import {countGame} from './count';
import type {Game} from './defineGame';
import {findWordGame} from './findWord';
import {firstLetterGame} from './firstLetter';
import {learnLettersGame} from './learnLetters';
import {letterBubblesGame} from './letterBubbles';
import {matchUpGame} from './matchUp';
import {memoryMatchGame} from './memoryMatch';
import {shapesGame} from './shapes';
import {traceLettersGame} from './traceLetters';
import {wordSearchGame} from './wordSearch';

interface CatalogEntry {
  game: Game;
  tone: Tone;
  icon: IconName;
  /** The picture on the Home tile, from right to left. */
  tileArt: TilePiece[];
}

export const GAME_CATALOG: Record<GameId, CatalogEntry> = {
  'learn-letters': {
    game: learnLettersGame,
    tone: TONES.pink,
    icon: 'book-open-variant',
    tileArt: [{letterCard: 'ހ'}, {letterCard: 'ށ'}, {letterCard: 'ނ'}],
  },
  'find-word': {
    game: findWordGame,
    tone: TONES.blue,
    icon: 'image-search',
    tileArt: [{picture: 'word-fish'}, {textCard: 'މަސް'}],
  },
  'first-letter': {
    game: firstLetterGame,
    tone: TONES.orange,
    icon: 'ear-hearing',
    tileArt: [{letterCard: 'ބ'}, {picture: 'word-cat'}],
  },
  count: {
    game: countGame,
    tone: TONES.green,
    icon: 'numeric',
    tileArt: Array(3).fill({picture: 'word-mango'}),
  },
  'memory-match': {
    game: memoryMatchGame,
    tone: TONES.purple,
    icon: 'cards',
    tileArt: [{iconCard: 'help'}, {pictureCard: 'word-crab'}],
  },
  'build-word': {
    game: buildWordGame,
    tone: TONES.yellow,
    icon: 'puzzle',
    tileArt: [{picture: 'word-dhoni'}, {textCard: 'ދޯ'}, {textCard: 'ނި'}],
  },
  'letter-bubbles': {
    game: letterBubblesGame,
    tone: TONES.teal,
    icon: 'chart-bubble',
    tileArt: [{bubble: 'ކ'}, {bubble: 'ބ'}, {bubble: 'ރ'}],
  },
  colours: {
    game: coloursGame,
    tone: TONES.coral,
    icon: 'balloon',
    tileArt: [{balloon: 'yellow'}, {balloon: 'red'}, {balloon: 'blue'}],
  },
  'trace-letters': {
    game: traceLettersGame,
    tone: TONES.green,
    icon: 'gesture',
    tileArt: [{picture: 'art-crayon'}, {letterCard: 'ދ'}],
  },
  'match-up': {
    game: matchUpGame,
    tone: TONES.pink,
    icon: 'vector-line',
    tileArt: [
      {textCard: 'ގެ'},
      {icon: 'dots-horizontal'},
      {picture: 'word-house'},
    ],
  },
  'word-search': {
    game: wordSearchGame,
    tone: TONES.orange,
    icon: 'grid',
    tileArt: [{picture: 'art-magnifier'}, {textCard: 'ބޮލި'}],
  },
  shapes: {
    game: shapesGame,
    tone: TONES.blue,
    icon: 'shape',
    tileArt: [{shape: 'circle'}, {shape: 'triangle'}, {shape: 'square'}],
  },
};
