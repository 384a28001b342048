import {screen} from '@testing-library/react-native';
import {DOUBLE_TAP_MS} from '../../../../components/doubleTapFilter';
import {listRecordings} from '../../../../storage/recordingRepository';
import {advanceTime, doubleTap, pressButton} from '../../../../test/device';
import {addLatency} from '../../../../test/fakeServices';
import {
  DRAFT_PATH,
  recordDraft,
  renderRecordedLetter,
  renderRecorder,
  SAVED_PATH,
} from '../../../../test/recorderActions';

describe('duration', () => {
  test.each([
    [0, '5'],
    [4000, '1'],
  ])('after %d ms the countdown shows %s', async (elapsedMs, expectedText) => {
    await renderRecorder();

    await pressButton('Record');
    await advanceTime(elapsedMs);

    expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
  });

  test('stops automatically 5 s after the recorder has started', async () => {
    const {audio, database} = await renderRecorder();
    addLatency(audio, 'record', 800);

    await pressButton('Record');
    await advanceTime(7000);
    await pressButton('Keep');

    expect(await listRecordings(database)).toMatchObject([{durationMs: 5000}]);
  });

  test('299 ms shows the "too short" message', async () => {
    await renderRecorder();

    await recordDraft(299);

    expect(screen.getByText(/too short/)).toBeOnTheScreen();
  });

  test('the earliest Stop that is not a double tap is too short after a slow start', async () => {
    const {audio} = await renderRecorder();
    addLatency(audio, 'record', 200);

    await doubleTap('Record', 'Stop', DOUBLE_TAP_MS);

    expect(screen.getByText(/too short/)).toBeOnTheScreen();
  });

  test('299 ms leaves no file', async () => {
    const {audio} = await renderRecorder();

    await recordDraft(299);

    expect(await audio.listFiles()).toEqual([]);
  });

  test('300 ms enables Keep', async () => {
    await renderRecorder();

    await recordDraft(300);

    expect(screen.getByRole('button', {name: 'Keep'})).toBeEnabled();
  });
});

describe('a failing recorder', () => {
  test.each([
    [400, 'That was too short'],
    [2000, 'Could not record'],
  ])('a rejected stop after %d ms shows "%s"', async (durationMs, message) => {
    const {audio} = await renderRecorder();
    audio.failStop = true;

    await recordDraft(durationMs);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('a rejected start shows "Could not record"', async () => {
    const {audio} = await renderRecorder();
    audio.failRecord = true;

    await pressButton('Record');

    expect(screen.getByText('Could not record')).toBeOnTheScreen();
  });

  test('a start that never settles times out', async () => {
    const {audio} = await renderRecorder();
    jest.spyOn(audio, 'record').mockReturnValue(new Promise(() => {}));

    await pressButton('Record');
    await advanceTime(5000);

    expect(screen.getByText('Could not record')).toBeOnTheScreen();
  });

  test('playback works after a rejected start', async () => {
    const {audio} = await renderRecorder();
    audio.failRecord = true;
    await pressButton('Record');

    await pressButton('Play');

    expect(audio.getPlayedClipIds()).toEqual(['letter-haa']);
  });
});

describe('playback', () => {
  test('the draft plays automatically after Stop', async () => {
    const {audio} = await renderRecorder();

    await recordDraft();

    expect(audio.getPlayedFilePaths()).toEqual([DRAFT_PATH]);
  });

  test('Play plays the saved recording', async () => {
    const {audio} = await renderRecordedLetter();

    await pressButton('Play');

    expect(audio.getPlayedFilePaths()).toEqual([SAVED_PATH]);
  });

  test('Play prefers the draft to the saved recording', async () => {
    const {audio} = await renderRecordedLetter();
    await recordDraft();
    audio.clearPlayed();

    await pressButton('Play');

    expect(audio.getPlayedFilePaths()).toEqual([DRAFT_PATH]);
  });

  test.each([
    [99, false],
    [100, true],
  ])(
    'when playback takes 100 ms to stop, isRecording after %i ms is %s',
    async (elapsedMs, expected) => {
      const {audio} = await renderRecorder();
      addLatency(audio, 'stopPlayback', 100);
      await pressButton('Play');

      await pressButton('Record');
      await advanceTime(elapsedMs);

      expect(audio.isRecording).toBe(expected);
    },
  );
});
