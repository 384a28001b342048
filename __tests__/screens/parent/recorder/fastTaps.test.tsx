import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  doubleTap,
  pressButton,
  pressButtonTwiceInOneFrame,
} from '../../../../test/device';
import {addLatency} from '../../../../test/fakeServices';
import {
  DRAFT_PATH,
  recordDraft,
  renderRecorder,
} from '../../../../test/recorderActions';

describe('fast taps', () => {
  test('two presses of Record before a render make one recording', async () => {
    const {audio} = await renderRecorder();

    await pressButtonTwiceInOneFrame('Record');
    await advanceTime(6000);

    expect(await audio.listFiles()).toEqual([DRAFT_PATH]);
  });

  test('a double tap on Record does not stop the recording', async () => {
    const {audio} = await renderRecorder();

    await doubleTap('Record', 'Stop');

    expect(audio.isRecording).toBe(true);
  });

  test('a double tap on Stop does not start a new recording', async () => {
    const {audio} = await renderRecorder();
    await pressButton('Record');
    await advanceTime(500);

    await doubleTap('Stop', 'Record');

    expect(await audio.listFiles()).toEqual([DRAFT_PATH]);
  });

  test('a double tap on Discard does not select the next item', async () => {
    await renderRecorder();
    await recordDraft();

    await doubleTap('Discard', 'Next');

    expect(screen.getByRole('button', {name: 'Haa, default'})).toBeSelected();
  });

  test('a double tap on Keep writes once', async () => {
    const {database} = await renderRecorder();
    await recordDraft();
    const execute = jest.spyOn(database, 'execute');

    await pressButtonTwiceInOneFrame('Keep');

    expect(execute).toHaveBeenCalledTimes(1);
  });

  test('Record on another item waits for the cancelled recording to stop', async () => {
    const {audio} = await renderRecorder();
    addLatency(audio, 'stop', 200);
    await pressButton('Record');

    await pressButton('Raa, default');
    await pressButton('Record');
    await advanceTime(500);

    expect(audio.isRecording).toBe(true);
  });
});
