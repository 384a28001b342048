import {screen} from '@testing-library/react-native';
import {openGame, renderGame, renderHome} from '../../../test/childActions';
import {GAME_DRIVERS} from '../../../test/gameDrivers';

// A host element gets a new props object whenever its component renders.
function getButtonProps(label) {
  return screen.getAllByLabelText(label, {includeHiddenElements: true})[0]
    .props;
}

test('opening a game does not render Home again', async () => {
  await renderHome();
  const initialProps = getButtonProps('Play');

  await openGame('find-word');

  expect(getButtonProps('Play') === initialProps).toBe(true);
});

test.each([
  ['the Home button', 'Home'],
  ['a listen button', /^Hear [ހ-ޱ]/],
])('a right answer does not render %s again', async (_, label) => {
  await renderGame('find-word');
  const initialProps = getButtonProps(label);

  await GAME_DRIVERS['find-word'].answerCorrectly();

  expect(getButtonProps(label) === initialProps).toBe(true);
});

test.each(['find-word', 'first-letter', 'count', 'colours', 'shapes'])(
  'a right answer in %s renders one choice again',
  async gameId => {
    await renderGame(gameId);
    const initialProps = screen
      .getAllByTestId('choice')
      .map(({props}) => props);

    await GAME_DRIVERS[gameId].answerCorrectly();

    const renderedChoices = screen
      .getAllByTestId('choice')
      .filter(({props}) => !initialProps.includes(props));
    expect(renderedChoices.length).toBe(1);
  },
);
