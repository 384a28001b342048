import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForegroundTimeout} from '../../../components/hooks/useForegroundTimeout';
import {getPhraseClipId} from '../../../content/clips';
import {useProgress} from '../../../contexts/ProgressContext';
import {useSound} from '../../../contexts/SoundContext';
import type {Point} from '../../../domain/geometry';
import {HintHand} from '../../games/HintHand';

const SPEECH_DELAY_MS = 1000;

/** Points at Play and speaks it, until the child has opened a game. */
export function FirstPlayHint({target}: {target: Point}): ReactElement | null {
  const {getProgress} = useProgress();
  const sound = useSound();
  const isVisible = useIsFocused() && getProgress().games.size === 0;

  useForegroundTimeout(
    () => sound.speak([getPhraseClipId('play')]),
    isVisible ? SPEECH_DELAY_MS : null,
  );

  return isVisible ? <HintHand path={[target]} /> : null;
}
