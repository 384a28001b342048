import {screen} from '@testing-library/react-native';
import {listRecordings} from '../../storage/recordingRepository';
import {openGame} from '../../test/childActions';
import {pressButton} from '../../test/device';
import {
  deleteSelectedRecording,
  recordDraft,
  renderRecorder,
} from '../../test/recorderActions';

async function openLetterFromRecorder(letterName) {
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Aisha');
  await openGame('learn-letters');
  await pressButton(letterName);
}

describe('6. Parent voice', () => {
  let audio;
  let database;

  beforeEach(async () => {
    ({audio, database} = await renderRecorder({children: [{name: 'Aisha'}]}));
    await pressButton('Noonu, default');
    await recordDraft(2000);
    await pressButton('Keep');
  });

  test('marks the letter as custom', () => {
    expect(screen.getByLabelText('Noonu, custom')).toHaveTextContent(/Custom/);
  });

  test('stores a Recording of 2 s', async () => {
    expect(await listRecordings(database)).toEqual([
      {
        contentId: 'letter-noonu',
        filePath: 'recording-1.m4a',
        durationMs: 2000,
        recordedAt: new Date().toISOString(),
      },
    ]);
  });

  test('Learn the letters plays the recording', async () => {
    await openLetterFromRecorder('noonu');

    expect(audio.getCurrentSource('speech')).toEqual({
      filePath: 'recording-1.m4a',
    });
  });

  test('after Delete, Learn the letters plays the default audio', async () => {
    await deleteSelectedRecording();

    await openLetterFromRecorder('noonu');

    expect(audio.getCurrentSource('speech')).toEqual({clipId: 'letter-noonu'});
  });
});
