import {getWordsInCategory} from '../../../content/words';
import {generateMatchUpRound} from '../../../domain/games/matchUp';
import {
  findEndpointAt,
  layoutMatchUpBoard,
} from '../../../domain/games/matchUpLayout';
import {getCenter} from '../../../domain/geometry';
import {BOARDS} from '../../../test/boardSizes';

describe.each(BOARDS)('the layout on a $name', ({size, gap, targetSize}) => {
  function layoutPairs() {
    const [item] = generateMatchUpRound(getWordsInCategory('object'), 'easy');
    return layoutMatchUpBoard(item, size, gap).pairs;
  }

  test('has pictures on the left and words on the right', () => {
    for (const {pictureSlot, wordSlot} of layoutPairs()) {
      expect(pictureSlot.card.x + pictureSlot.card.width).toBeLessThan(
        wordSlot.card.x,
      );
    }
  });

  test('has cards that are large enough to touch', () => {
    const sides = layoutPairs()
      .flatMap(pair => [pair.pictureSlot.card, pair.wordSlot.card])
      .flatMap(card => [card.width, card.height]);

    expect(Math.min(...sides)).toBeGreaterThanOrEqual(targetSize);
  });

  test('accepts a drop on the center or the knob of a word', () => {
    const pairs = layoutPairs();

    for (const pair of pairs) {
      const expectedEndpoint = {pair, slotName: 'wordSlot'};
      expect(findEndpointAt(pairs, getCenter(pair.wordSlot.card))).toEqual(
        expectedEndpoint,
      );
      expect(findEndpointAt(pairs, pair.wordSlot.knob)).toEqual(
        expectedEndpoint,
      );
    }
  });

  test('rejects a drop halfway between the columns', () => {
    const pairs = layoutPairs();
    const [{pictureSlot, wordSlot}] = pairs;
    const point = {
      x: (pictureSlot.knob.x + wordSlot.knob.x) / 2,
      y: wordSlot.knob.y,
    };

    expect(findEndpointAt(pairs, point)).toBeUndefined();
  });
});
