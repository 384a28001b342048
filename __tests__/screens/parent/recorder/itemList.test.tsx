import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {LETTERS} from '../../../../content/letters';
import {WORDS} from '../../../../content/words';
import {
  getTopicItems,
  RECORDABLE_TOPICS,
} from '../../../../screens/parent/recorder/recordableItems';
import {DOUBLE_TAP_MS} from '../../../../screens/parent/recorder/useRecorder';
import {listRecordings} from '../../../../storage/recordingRepository';
import {
  advanceTime,
  PHONE_SIZE,
  pressAndroidBack,
  pressButton,
  pressElement,
  resizeWindow,
} from '../../../../test/device';
import {recordDraft, renderRecorder} from '../../../../test/recorderActions';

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

  test('Next continues from the last letter to the first topic', async () => {
    await renderRecorder();
    await pressButton('Chaviyani, default');

    await pressButton('Next');

    expect(getSelectedLabel('tab')).toBe('Family');
  });

  test('records a word of the selected topic', async () => {
    const {database} = await renderRecorder();
    await pressElement(screen.getByRole('tab', {name: 'Sea life'}));
    await pressButton('Crab, default');

    await recordDraft();
    await pressButton('Keep');

    expect(await listRecordings(database)).toMatchObject([
      {contentId: 'word-crab'},
    ]);
  });
});

describe('on a phone', () => {
  async function renderDialog() {
    const services = await renderRecorder({size: PHONE_SIZE});
    await pressButton('Raa, default');
    await advanceTime(DOUBLE_TAP_MS);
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

  test('the second tap of a double tap on a tile does not delete', async () => {
    const {database} = await renderRecorder({
      size: PHONE_SIZE,
      recordedIds: ['letter-raa'],
    });

    await pressButton('Raa, custom');
    await pressButton('Delete');

    expect(await listRecordings(database)).toHaveLength(1);
  });

  test('recording continues through a rotation', async () => {
    const {audio} = await renderDialog();
    await pressButton('Record');

    await resizeWindow({width: PHONE_SIZE.height, height: PHONE_SIZE.width});

    expect(audio.isRecording).toBe(true);
  });
});
