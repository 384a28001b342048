import {uniq} from 'es-toolkit';
import {getPhraseClipId, getSyllableClipId} from '../../content/clips';
import {LETTERS} from '../../content/letters';
import {FILI} from '../../content/orthography';
import {type PhraseId, PHRASES} from '../../content/phrases';
import {WORDS} from '../../content/words';
import {EFFECT_CLIPS, MUSIC_CLIP} from './effects/effectClips';
import {FEEDBACK_CLIPS} from './effects/feedbackClips';
import {applyRecordings} from './recordings';
import {createSpeechClip} from './speech/speechClip';
import type {Clip} from './types';

const RECORDINGS_DIRECTORY = 'content/recordings';

function listSpeechClips(): Clip[] {
  const syllables = uniq([
    ...LETTERS.flatMap(letter => FILI.map(fili => letter.glyph + fili.mark)),
    ...WORDS.flatMap(word => word.syllables),
  ]);
  return [
    ...LETTERS.map(letter =>
      createSpeechClip(letter.contentId, letter.nameThaana),
    ),
    ...WORDS.map(word => createSpeechClip(word.contentId, word.thaana)),
    ...syllables.map(syllable =>
      createSpeechClip(getSyllableClipId(syllable), syllable),
    ),
    ...Object.entries(PHRASES).map(([phraseId, phrase]) =>
      createSpeechClip(getPhraseClipId(phraseId as PhraseId), phrase.thaana),
    ),
  ];
}

/** Returns every clip of the app. Runs no external program. */
export function listClips(): Clip[] {
  return applyRecordings(
    [...FEEDBACK_CLIPS, ...EFFECT_CLIPS, MUSIC_CLIP, ...listSpeechClips()],
    RECORDINGS_DIRECTORY,
  );
}
