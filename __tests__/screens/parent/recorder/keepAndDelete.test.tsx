import {screen} from '@testing-library/react-native';
import {WRITE_FAILED_MESSAGE} from '../../../../contexts/useStorageWrite';
import {listRecordings} from '../../../../storage/recordingRepository';
import {advanceTime, pressButton} from '../../../../test/device';
import {addLatency} from '../../../../test/fakeServices';
import {
  deleteSelectedRecording,
  DRAFT_PATH,
  listSavedFilePaths,
  recordDraft,
  renderRecordedLetter,
  renderRecorder,
  SAVED_PATH,
} from '../../../../test/recorderActions';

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

    expect(audio.getCurrentSource('speech')).toEqual({filePath: SAVED_PATH});
  });

  test('can be retried', async () => {
    database.failWrites = false;

    await pressButton('Keep');

    expect(await listSavedFilePaths(database)).toEqual([DRAFT_PATH]);
  });
});

describe('Delete', () => {
  test('changes nothing when cancelled', async () => {
    const {database} = await renderRecordedLetter();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await listSavedFilePaths(database)).toEqual([SAVED_PATH]);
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

    expect(await audio.listFiles()).toEqual([SAVED_PATH]);
  });
});
