import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  setAppState,
} from '../../../../test/device';
import {
  DRAFT_PATH,
  listSavedFilePaths,
  recordDraft,
  renderRecordedLetter,
  renderRecorder,
  SAVED_PATH,
  selectTopic,
} from '../../../../test/recorderActions';

describe('a draft is temporary', () => {
  const EXITS = [
    ['the Back button', () => pressButton('Back')],
    ['Android back', pressAndroidBack],
    ['selecting another item', () => pressButton('Raa, default')],
    ['selecting another topic', () => selectTopic('Family')],
  ];

  describe.each(EXITS)('%s asks for confirmation', (_name, leaveDraft) => {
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

      expect(await audio.listFiles()).toEqual([SAVED_PATH]);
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

    expect(await listSavedFilePaths(database)).toEqual([SAVED_PATH]);
    expect(await audio.listFiles()).toEqual([SAVED_PATH]);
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
      expect(await audio.listFiles()).toEqual([SAVED_PATH]);
    },
  );

  test('recording again replaces the draft', async () => {
    const {audio} = await renderRecorder();
    await recordDraft();

    await recordDraft();

    expect(await audio.listFiles()).toEqual(['recording-2.m4a']);
  });
});
