import {compact} from 'es-toolkit/array';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {useForegroundTimeout} from '../../../components/hooks/useForegroundTimeout';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Bobbing} from '../../../components/motion/Bobbing';
import {PopIn} from '../../../components/motion/PopIn';
import {Overlay} from '../../../components/Overlay';
import {PhraseButton} from '../../../components/PhraseButton';
import {PhraseLabel} from '../../../components/PhraseLabel';
import {Picture} from '../../../components/Picture';
import {RADII, TONES} from '../../../config/theme';
import {getPhraseClipId} from '../../../content/clips';
import type {Sticker} from '../../../content/stickers';
import {useMusic, useSound} from '../../../contexts/SoundContext';
import {Confetti} from './Confetti';
import {NewSticker} from './NewSticker';
import {RewardStars} from './RewardStars';

/** The size that the card needs at scale 1. Lengths below are multiplied by scale. */
const DESIGN_SIZE = {width: 560, height: 690};
/** Holds three buttons of the minimum size. */
const MIN_WIDTH = 296;
/** The buttons appear where the choices were, so they ignore input until every star is shown. */
const INPUT_LOCK_MS = 1100;

export interface RewardActions {
  onHome: () => void;
  onPlayAgain: () => void;
  /** Set while a playlist has another game. */
  onNext?: () => void;
}

interface RewardOverlayProps extends RewardActions {
  starsEarned: number;
  newSticker?: Sticker;
}

export function RewardOverlay({
  starsEarned,
  newSticker,
  onHome,
  onPlayAgain,
  onNext,
}: RewardOverlayProps): ReactElement {
  const {width, height, gap} = useScreenMetrics();
  const sound = useSound();
  const [isLocked, setIsLocked] = useState(true);
  useForegroundTimeout(
    () => setIsLocked(false),
    isLocked ? INPUT_LOCK_MS : null,
  );
  useMusic(true);
  useEffect(() => {
    sound.speak(
      compact([getPhraseClipId('well-done'), newSticker?.word.contentId]),
    );
  }, [newSticker, sound]);

  const scale = Math.min(
    1.1,
    (width - 2 * gap) / DESIGN_SIZE.width,
    height / DESIGN_SIZE.height,
  );
  const starOverhang = 70 * scale;
  const buttonWidth = Math.max(84, 156 * scale);

  return (
    <Overlay label="Reward">
      <Confetti />
      <PopIn
        style={{
          width: Math.max(MIN_WIDTH, DESIGN_SIZE.width * scale),
          marginTop: starOverhang,
        }}>
        <Card
          radius={RADII.xl}
          faceStyle={{
            paddingHorizontal: 24 * scale,
            paddingBottom: 24 * scale,
            gap: 14 * scale,
          }}>
          <View style={{marginTop: -starOverhang}}>
            <RewardStars starsEarned={starsEarned} size={172 * scale} />
          </View>
          <View style={[styles.row, {gap: 10 * scale}]}>
            <Bobbing amplitude={5 * scale} periodMs={1600}>
              <Picture imageId="word-dolphin" size={128 * scale} />
            </Bobbing>
            <View style={{width: 200 * scale}}>
              <PhraseLabel
                phraseId="well-done"
                size={76 * scale}
                color={TONES.pink.text}
              />
            </View>
            {newSticker && (
              <NewSticker sticker={newSticker} size={128 * scale} />
            )}
          </View>
          <View
            style={[
              styles.row,
              isLocked && styles.locked,
              {gap: 20 * scale, marginTop: 10 * scale},
            ]}>
            {onNext && (
              <PhraseButton
                phraseId="play"
                caption="Next"
                icon="play"
                tone={TONES.yellow}
                width={buttonWidth}
                onPress={onNext}
              />
            )}
            <PhraseButton
              phraseId="play-again"
              icon="replay"
              tone={TONES.green}
              width={buttonWidth}
              onPress={onPlayAgain}
            />
            <PhraseButton
              phraseId="home"
              icon="home"
              tone={TONES.blue}
              width={buttonWidth}
              onPress={onHome}
            />
          </View>
        </Card>
      </PopIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row-reverse', alignItems: 'center'},
  locked: {opacity: 0.3, pointerEvents: 'none'},
});
