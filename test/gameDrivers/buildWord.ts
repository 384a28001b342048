import {screen} from '@testing-library/react-native';
import {getWord} from '../../content/words';
import {pressElement} from '../device';

export function getSailWord() {
  return getWord(
    screen.getByTestId(/^sail-/).props.testID.replace('sail-', ''),
  );
}

export function listUnplacedTiles() {
  return screen
    .getAllByTestId('syllable-tile')
    .filter(tile => !tile.props.accessibilityState.selected);
}

function fitsNextSlot(tile) {
  return (
    tile.props.accessibilityLabel ===
    getSailWord().syllables.at(-listUnplacedTiles().length)
  );
}

export function getNextTile() {
  return listUnplacedTiles().find(fitsNextSlot);
}

function getWrongTile() {
  return listUnplacedTiles().find(tile => !fitsNextSlot(tile));
}

export const buildWordDriver = {
  async answerCorrectly() {
    const tileCount = listUnplacedTiles().length;
    for (let index = 0; index < tileCount; index += 1) {
      await pressElement(getNextTile());
    }
  },
  answerWrongly: () => pressElement(getWrongTile()),
};
