import {memo, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {getRectStyle} from '../../../components/getRectStyle';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {useStableCallback} from '../../../components/hooks/useStableCallback';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, getToneAt, SPACING, TONES} from '../../../config/theme';
import {getSyllableClipId} from '../../../content/clips';
import type {Letter} from '../../../content/letters';
import {FILI} from '../../../content/orthography';
import {useSound} from '../../../contexts/SoundContext';
import {getFiliSyllables} from '../../../domain/games/learnLetters';
import type {Rect, Size} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {BoardCallbacks} from '../defineGame';
import {ControlRow} from './ControlRow';
import {usePageAreas} from './usePageAreas';

interface FiliTileProps {
  syllable: string;
  filiIndex: number;
  rect: Rect;
  isActive: boolean;
  onPress: (filiIndex: number) => void;
}

function FiliTileView({
  syllable,
  filiIndex,
  rect,
  isActive,
  onPress,
}: FiliTileProps): ReactElement {
  const tone = getToneAt(filiIndex);
  const fontSize = Math.min(rect.height * 0.52, rect.width * 0.8);
  return (
    <CardButton
      label={syllable}
      isSelected={isActive}
      tone={
        isActive ? TONES.yellow : {...tone, base: tone.tint, edge: tone.base}
      }
      style={getRectStyle(rect)}
      faceStyle={styles.face}
      onPress={() => onPress(filiIndex)}>
      <ThaanaText size={fontSize} color={isActive ? COLORS.text : tone.text}>
        {syllable}
      </ThaanaText>
      <AppText size={8 + fontSize * 0.07} align="center" style={styles.name}>
        {FILI[filiIndex].name}
      </AppText>
    </CardButton>
  );
}

const FiliTile = memo(FiliTileView);

interface FiliPageProps extends Pick<
  BoardCallbacks,
  'onPromptChange' | 'onActivity'
> {
  letter: Letter;
  size: Size;
  onBack: () => void;
}

/** The letter with each of the ten fili, to tap or to hear chanted. */
export function FiliPage({
  letter,
  size,
  onPromptChange,
  onActivity,
  onBack,
}: FiliPageProps): ReactElement {
  const {gap} = useScreenMetrics();
  const sound = useSound();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const [tileArea, controlArea] = usePageAreas(size);
  const rects = useMemo(
    () =>
      layoutGrid(FILI.length, tileArea, {
        gap: gap * 0.8,
        columnCounts: [4, 5],
        minAspectRatio: 0.6,
        maxAspectRatio: 1.3,
      }),
    [gap, tileArea],
  );
  const syllables = getFiliSyllables(letter);
  const clipIds = syllables.map(getSyllableClipId);

  const speakSyllable = useStableCallback((filiIndex: number) => {
    setActiveIndex(filiIndex);
    onPromptChange([clipIds[filiIndex]]);
  });

  async function chantSyllables(): Promise<void> {
    const isFinished = await sound.speak(clipIds, filiIndex => {
      setActiveIndex(filiIndex);
      onActivity();
    });
    if (isFinished) {
      setActiveIndex(null);
    }
  }

  return (
    <>
      {syllables.map((syllable, index) => (
        <FiliTile
          key={syllable}
          syllable={syllable}
          filiIndex={index}
          rect={rects[index]}
          isActive={index === activeIndex}
          onPress={speakSyllable}
        />
      ))}
      <ControlRow
        bounds={controlArea}
        controls={[
          {
            label: 'Chant',
            face: {icon: 'music'},
            tone: TONES.green,
            onPress: chantSyllables,
          },
          {
            label: 'Back to the letter',
            face: {icon: 'arrow-u-left-top-bold'},
            tone: TONES.white,
            onPress: onBack,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  face: {paddingBottom: SPACING.md},
  name: {position: 'absolute', left: 0, right: 0, bottom: SPACING.xs},
});
