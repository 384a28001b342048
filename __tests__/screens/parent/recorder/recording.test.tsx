import {act, fireEvent, screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit/promise';
import {DOUBLE_TAP_MS} from '../../../../components/doubleTapFilter';
import {WRITE_FAILED_MESSAGE} from '../../../../contexts/useStorageWrite';
import {listRecordings} from '../../../../storage/recordingRepository';
import {
  advanceTime,
  doubleTap,
  pressAndroidBack,
  pressButton,
  setAppState,
} from '../../../../test/device';
import {
  deleteSelectedRecording,
  listSavedFilePaths,
  recordDraft,
  renderRecorder,
  selectTopic,
} from '../../../../test/recorderActions';

const EARLIER_PATH = 'letter-haa.m4a';
const DRAFT_PATH = 'recording-1.m4a';

async function renderRecordedLetter() {
  const services = await renderRecorder({recordedIds: ['letter-haa']});
  await pressButton('Haa, custom');
  return services;
}

/** Both presses arrive before React renders. */
async function pressTwice(name) {
  const button = screen.getByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

function addLatency(service, methodName, latencyMs) {
  const originalMethod = service[methodName];
  service[methodName] = async (...args) => {
    await delay(latencyMs);
    return originalMethod(...args);
  };
}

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

    expect(audio.getPlayedFilePaths()).toEqual([EARLIER_PATH]);
  });

  test('Play prefers the draft to the saved recording', async () => {
    const {audio} = await renderRecordedLetter();
    await recordDraft();
    audio.clearPlayed();

    await pressButton('Play');

    expect(audio.getPlayedFilePaths()).toEqual([DRAFT_PATH]);
  });

  test('the recorder does not start until playback has stopped', async () => {
    const {audio} = await renderRecorder();
    addLatency(audio, 'stopPlayback', 100);
    await pressButton('Play');

    await pressButton('Record');

    expect(audio.isRecording).toBe(false);
  });
});

describe('Keep', () => {
  test('replaces the earlier row and file', async () => {
    const {audio, database} = await renderRecordedLetter();
    await recordDraft();

    await pressButton('Keep');

    expect(await listSavedFilePaths(database)).toEqual([DRAFT_PATH]);
    expect(await audio.listFiles()).toEqual([DRAFT_PATH]);
  });

  test('keeps the item selected during the write', async () => {
    const {database} = await renderRecorder();
    await recordDraft();
    addLatency(database, 'execute', 100);

    await pressButton('Keep');
    await pressButton('Raa, default');
    await advanceTime(100);

    expect(screen.getByRole('button', {name: 'Haa, custom'})).toBeSelected();
  });

  test('keeps its file when the parent leaves during the write', async () => {
    const {audio, database} = await renderRecorder();
    await recordDraft();
    addLatency(database, 'execute', 100);

    await pressButton('Keep');
    await pressButton('Back');
    await advanceTime(100);

    expect(await audio.listFiles()).toEqual([DRAFT_PATH]);
  });
});

describe('a failed Keep', () => {
  let audio;
  let database;

  beforeEach(async () => {
    ({audio, database} = await renderRecordedLetter());
    await recordDraft();
    database.failWrites = true;
    await pressButton('Keep');
  });

  test('shows the toast', () => {
    expect(screen.getByText(WRITE_FAILED_MESSAGE)).toBeOnTheScreen();
  });

  test('leaves the earlier recording playable', async () => {
    await pressButton('Discard');

    await pressButton('Play');

    expect(audio.getCurrentSource('speech')).toEqual({filePath: EARLIER_PATH});
  });

  test('can be retried', async () => {
    database.failWrites = false;

    await pressButton('Keep');

    expect(await listSavedFilePaths(database)).toEqual([DRAFT_PATH]);
  });
});

describe('a draft is temporary', () => {
  const EXITS = [
    ['the Back button', () => pressButton('Back')],
    ['Android back', pressAndroidBack],
    ['selecting another item', () => pressButton('Raa, default')],
    ['selecting another topic', () => selectTopic('Family')],
  ];

  describe.each(EXITS)('%s asks first', (_name, leaveDraft) => {
    let audio;
    let database;

    beforeEach(async () => {
      ({audio, database} = await renderRecordedLetter());
      await recordDraft();
      await leaveDraft();
    });

    test('"Not yet" lets the parent keep the draft', async () => {
      await pressButton('Not yet');
      await pressButton('Keep');

      expect(await listSavedFilePaths(database)).toEqual([DRAFT_PATH]);
    });

    test('"Discard" leaves only the earlier recording', async () => {
      await pressButton('Discard');

      expect(await audio.listFiles()).toEqual([EARLIER_PATH]);
    });
  });

  test('"Discard" after Back returns to the menu', async () => {
    await renderRecorder();
    await recordDraft();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', {name: 'Grown-ups'})).toBeOnTheScreen();
  });

  test.each([
    ['Discard', () => pressButton('Discard')],
    ['the background', () => setAppState('background')],
  ])('%s leaves only the earlier recording', async (_name, abandonDraft) => {
    const {audio, database} = await renderRecordedLetter();
    await recordDraft(2000);

    await abandonDraft();

    expect(await listSavedFilePaths(database)).toEqual([EARLIER_PATH]);
    expect(await audio.listFiles()).toEqual([EARLIER_PATH]);
  });

  test.each([
    ...EXITS,
    ['an incoming call', () => setAppState('inactive')],
    ['the background', () => setAppState('background')],
  ])(
    '%s cancels a recording in progress',
    async (_name, interruptRecording) => {
      const {audio} = await renderRecordedLetter();
      await pressButton('Record');
      await advanceTime(500);

      await interruptRecording();

      expect(audio.isRecording).toBe(false);
      expect(await audio.listFiles()).toEqual([EARLIER_PATH]);
    },
  );

  test('recording again replaces the draft', async () => {
    const {audio} = await renderRecorder();
    await recordDraft();

    await recordDraft();

    expect(await audio.listFiles()).toEqual(['recording-2.m4a']);
  });
});

describe('Delete', () => {
  test('changes nothing when cancelled', async () => {
    const {database} = await renderRecordedLetter();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await listSavedFilePaths(database)).toEqual([EARLIER_PATH]);
  });

  test('removes the row and the file', async () => {
    const {audio, database} = await renderRecordedLetter();

    await deleteSelectedRecording();

    expect(await listRecordings(database)).toEqual([]);
    expect(await audio.listFiles()).toEqual([]);
  });

  test('leaves the file when the write fails', async () => {
    const {audio, database} = await renderRecordedLetter();
    database.failWrites = true;

    await deleteSelectedRecording();

    expect(await audio.listFiles()).toEqual([EARLIER_PATH]);
  });
});

describe('fast taps', () => {
  test('two presses of Record before a render make one recording', async () => {
    const {audio} = await renderRecorder();

    await pressTwice('Record');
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

    await pressTwice('Keep');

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
