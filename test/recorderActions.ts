import {screen} from '@testing-library/react-native';
import {openDatabase} from '../storage/openDatabase';
import {listRecordings, saveRecording} from '../storage/recordingRepository';
import {advanceTime, pressButton, pressElement} from './device';
import {passGate} from './parentActions';
import {renderApp} from './renderApp';

export const SAVED_PATH = 'letter-haa.m4a';
/** The filePath of the first draft that a test records. */
export const DRAFT_PATH = 'recording-1.m4a';

/** Stores a row and a file, named <contentId>.m4a, for each contentId. */
export async function insertRecordings({audio, database}, contentIds) {
  await openDatabase(database);
  for (const contentId of contentIds) {
    const filePath = `${contentId}.m4a`;
    audio.files.add(filePath);
    await saveRecording(database, {
      contentId,
      filePath,
      durationMs: 1000,
      recordedAt: new Date().toISOString(),
    });
  }
}

export async function listSavedFilePaths(database) {
  const recordings = await listRecordings(database);
  return recordings.map(recording => recording.filePath);
}

/** Renders the App and opens the voice recorder. */
export async function renderRecorder({recordedIds = [], ...options} = {}) {
  const services = await renderApp({
    ...options,
    prepare: fakeServices => insertRecordings(fakeServices, recordedIds),
  });
  await passGate();
  await pressButton('Voice recordings');
  services.audio.clearPlayed();
  return services;
}

/** Opens the recorder on haa, whose recording is at SAVED_PATH. */
export async function renderRecordedLetter() {
  const services = await renderRecorder({recordedIds: ['letter-haa']});
  await pressButton('Haa, custom');
  return services;
}

export function selectTopic(name) {
  return pressElement(screen.getByRole('tab', {name}));
}

/** Records the selected item, without keeping the draft. */
export async function recordDraft(durationMs = 500) {
  await pressButton('Record');
  await advanceTime(durationMs);
  await pressButton('Stop');
}

/** Presses Delete, and then the confirm dialog's Delete. */
export async function deleteSelectedRecording() {
  await pressButton('Delete');
  await pressButton('Delete');
}
