import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {LETTERS} from '../../../../content/letters';
import {WORDS} from '../../../../content/words';
import {
  getTopicItems,
  RECORDABLE_TOPICS,
} from '../../../../screens/parent/recorder/recordableItems';
import {listRecordings} from '../../../../storage/recordingRepository';
import {
  doubleTap,
  PHONE_SIZE,
  pressAndroidBack,
  pressButton,
  resizeWindow,
} from '../../../../test/device';
import {
  recordDraft,
  renderRecorder,
  selectTopic,
} from '../../../../test/recorderActions';

function getSelectedLabel(role) {
  return screen.getByRole(role, {selected: true}).props.accessibilityLabel;
}

test('every letter and word is in exactly one topic', () => {
  const items = RECORDABLE_TOPICS.flatMap(getTopicItems);

  expect(items.map(item => item.contentId).sort()).toEqual(
    [...LETTERS, ...WORDS].map(item => item.contentId).sort(),
  );
});

describe('on a tablet', () => {
  test('marks each of the 24 letters as custom or default', async () => {
    await renderRecorder({recordedIds: ['letter-raa', 'word-fish']});

    expect(screen.getAllByLabelText(/, default$/)).toHaveLength(23);
    expect(screen.getByLabelText('Raa, custom')).toBeOnTheScreen();
  });

  test("counts only the topic's recordings", async () => {
    await renderRecorder({recordedIds: ['letter-raa', 'word-fish']});

    expect(screen.getByText('1 of 24 in your voice')).toBeOnTheScreen();
  });

  test('opens on the first letter without a recording', async () => {
    await renderRecorder({recordedIds: ['letter-haa']});

    expect(getSelectedLabel('button')).toBe('Shaviyani, default');
  });

  test('one tap after Keep selects the next letter', async () => {
    await renderRecorder();
    await recordDraft();
    await pressButton('Keep');

    await pressButton('Next');

    expect(getSelectedLabel('button')).toBe('Shaviyani, default');
  });

  test('records a word of the selected topic', async () => {
    const {database} = await renderRecorder();
    await selectTopic('Sea life');
    await pressButton('Crab, default');

    await recordDraft();
    await pressButton('Keep');

    expect(await listRecordings(database)).toMatchObject([
      {contentId: 'word-crab'},
    ]);
  });
});

describe('after Keep on the only letter without a recording', () => {
  beforeEach(async () => {
    await renderRecorder({
      recordedIds: LETTERS.slice(1).map(letter => letter.contentId),
    });
    await recordDraft();
    await pressButton('Keep');
  });

  test('shows that the topic is complete', () => {
    expect(
      screen.getByText('All 24 letters are in your voice'),
    ).toBeOnTheScreen();
  });

  test('one tap selects the next topic', async () => {
    await pressButton('Next: Family');

    expect(getSelectedLabel('tab')).toBe('Family');
  });
});

describe('after Next on the last letter, with letters left to record', () => {
  beforeEach(async () => {
    await renderRecorder({recordedIds: ['letter-haa']});
    await pressButton('Chaviyani, default');
    await pressButton('Next');
  });

  test('shows the count of recorded letters', () => {
    expect(screen.getByText('1 of 24 letters recorded')).toBeOnTheScreen();
  });

  test('"Record the rest" selects the first letter without a recording', async () => {
    await pressButton('Record the rest');

    expect(getSelectedLabel('button')).toBe('Shaviyani, default');
  });
});

describe('on a phone', () => {
  async function renderDialog() {
    const services = await renderRecorder({size: PHONE_SIZE});
    await pressButton('Raa, default');
    return services;
  }

  test('selecting an item opens its recorder in a dialog', async () => {
    await renderDialog();

    expect(screen.getByLabelText('Recorder')).toHaveTextContent(/Raa/);
  });

  test('Close returns to the updated list', async () => {
    await renderDialog();
    await recordDraft();
    await pressButton('Keep');

    await pressButton('Close');

    expect(screen.getByLabelText('Raa, custom')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('Android back closes only the dialog', async () => {
      await renderDialog();

      await pressAndroidBack();

      expect(screen.getByLabelText('Raa, default')).toBeOnTheScreen();
    });
  }

  test('Close asks before it discards a draft', async () => {
    await renderDialog();
    await recordDraft();

    await pressButton('Close');

    expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  });

  test('Close cancels a recording in progress', async () => {
    const {audio} = await renderDialog();
    await pressButton('Record');

    await pressButton('Close');

    expect(audio.isRecording).toBe(false);
  });

  test('a double tap on a tile does not start a recording', async () => {
    const {audio} = await renderRecorder({size: PHONE_SIZE});

    await doubleTap('Raa, default', 'Record');

    expect(audio.isRecording).toBe(false);
  });

  test('recording continues through a rotation', async () => {
    const {audio} = await renderDialog();
    await pressButton('Record');

    await resizeWindow({width: PHONE_SIZE.height, height: PHONE_SIZE.width});

    expect(audio.isRecording).toBe(true);
  });
});
