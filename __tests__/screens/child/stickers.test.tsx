import {screen} from '@testing-library/react-native';
import {getWord} from '../../../content/words';
import {playToReward, renderGame, renderHome} from '../../../test/childActions';
import {pressButton} from '../../../test/device';
import {findWordDriver} from '../../../test/gameDrivers/multipleChoice';

async function renderAlbum(stars) {
  const services = await renderHome({child: {stars}});
  await pressButton(/^Stickers/);
  return services;
}

test.each([
  [0, 0],
  [8, 2],
  [9, 3],
  [250, 24],
])('%i stars unlock %i stickers', async (stars, expectedCount) => {
  await renderAlbum(stars);

  expect(screen.queryAllByTestId('sticker')).toHaveLength(expectedCount);
});

test('shows the star count of the next sticker', async () => {
  await renderAlbum(6);

  expect(screen.getByLabelText('Next sticker at 9 stars')).toBeOnTheScreen();
});

test('a sticker speaks its word', async () => {
  const {audio} = await renderAlbum(6);

  await pressButton('fish');

  expect(audio.getCurrentSource('speech')).toEqual({clipId: 'word-fish'});
});

test('a sticker shows its word', async () => {
  await renderAlbum(6);

  await pressButton('fish');

  expect(screen.getByText(getWord('fish').thaana)).toBeOnTheScreen();
});

test('the gift speaks the word for gift', async () => {
  const {audio} = await renderAlbum(0);

  await pressButton('Next sticker at 1 star');

  expect(audio.getCurrentSource('speech')).toEqual({clipId: 'word-gift'});
});

test('the gift shows the silhouette of the next sticker', async () => {
  await renderAlbum(6);

  await pressButton('Next sticker at 9 stars');

  expect(screen.getByTestId('word-sun')).toBeOnTheScreen();
});

test('a full island has no gift', async () => {
  await renderAlbum(250);

  expect(screen.queryByLabelText(/^Next sticker/)).toBeNull();
});

test('the reward shows the sticker that the round unlocked', async () => {
  await renderGame('find-word', {child: {stars: 3}});

  await playToReward(findWordDriver);

  expect(screen.getByLabelText('New sticker: fish')).toBeOnTheScreen();
});
