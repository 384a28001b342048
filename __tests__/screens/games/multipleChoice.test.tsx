import {screen} from '@testing-library/react-native';
import {COLORS} from '../../../config/theme';
import {LETTERS} from '../../../content/letters';
import {getWordsInCategory} from '../../../content/words';
import {ITEM_TRANSITION_MS, renderGame} from '../../../test/childActions';
import {advanceTime, pressButton, pressElement} from '../../../test/device';
import {
  coloursDriver,
  countDriver,
  firstLetterDriver,
  getPromptWord,
} from '../../../test/gameDrivers/multipleChoice';

describe('Find the word', () => {
  test('speaks a written choice without answering', async () => {
    const {audio} = await renderGame('find-word');
    const word = getPromptWord();
    audio.clearPlayed();

    await pressButton(`Hear ${word.thaana}`);

    expect(audio.getPlayedClipIds()).toEqual([word.contentId]);
  });
});

describe('First letter', () => {
  test('speaks the title and then the pictured word', async () => {
    const {audio} = await renderGame('first-letter');

    await advanceTime(1000);

    expect(audio.getPlayedClipIds()).toEqual([
      'phrase-first-letter',
      getPromptWord().contentId,
    ]);
  });

  test('speaks a letter without answering', async () => {
    const {audio} = await renderGame('first-letter');
    const letter = LETTERS[getPromptWord().firstLetterIndex];
    audio.clearPlayed();

    await pressButton(`Hear ${letter.nameThaana}`);

    expect(audio.getPlayedClipIds()).toEqual([letter.contentId]);
  });

  test('hides the whole word before the answer', async () => {
    await renderGame('first-letter');

    expect(screen.queryByText(getPromptWord().thaana)).toBeNull();
  });

  test('shows the whole word after the answer', async () => {
    await renderGame('first-letter');

    await firstLetterDriver.answerCorrectly();

    expect(screen.getByText(getPromptWord().thaana)).toBeOnTheScreen();
  });
});

describe("Let's count", () => {
  const [one, two] = getWordsInCategory('number').map(word => word.contentId);

  test.each([
    {tappedIndexes: [1, 0], expectedClipIds: [one, two]},
    {tappedIndexes: [1, 1], expectedClipIds: [one, one]},
  ])(
    'speaks $expectedClipIds for taps on pictures $tappedIndexes',
    async ({tappedIndexes, expectedClipIds}) => {
      const {audio} = await renderGame('count');
      while (screen.getAllByTestId('counted-picture').length < 2) {
        await countDriver.answerCorrectly();
        await advanceTime(ITEM_TRANSITION_MS);
      }
      audio.clearPlayed();

      for (const index of tappedIndexes) {
        await pressElement(screen.getAllByTestId('counted-picture')[index]);
      }

      expect(audio.getPlayedClipIds()).toEqual(expectedClipIds);
    },
  );

  test('marks a tapped picture', async () => {
    await renderGame('count');
    const [picture] = screen.getAllByTestId('counted-picture');

    await pressElement(picture);

    expect(picture).toBeSelected();
  });
});

describe('Colours', () => {
  test('prints the colour word in the ordinary text colour', async () => {
    await renderGame('colours');

    expect(screen.getByText(getPromptWord('colour').thaana)).toHaveStyle({
      color: COLORS.text,
    });
  });

  test('pops the right balloon', async () => {
    await renderGame('colours');

    await coloursDriver.answerCorrectly();

    expect(screen.getByTestId('balloon-burst')).toBeOnTheScreen();
  });
});

describe('Shapes', () => {
  test('paints all three shapes in one colour', async () => {
    await renderGame('shapes');

    const [firstFill, ...otherFills] = screen
      .getAllByTestId('shape-body')
      .map(shape => shape.props.fill);

    expect(otherFills).toEqual([firstFill, firstFill]);
  });
});
