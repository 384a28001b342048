import {chunk} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {Icon} from '../../../components/Icon';
import {LetterGlyph} from '../../../components/LetterGlyph';
import {Panel} from '../../../components/Panel';
import {Picture} from '../../../components/Picture';
import {ThaanaText} from '../../../components/ThaanaText';
import {COLORS, RADII, SPACING, TONES} from '../../../config/theme';
import {isLetter, type Letter} from '../../../content/letters';
import type {Word} from '../../../content/words';
import {useSound} from '../../../contexts/SoundContext';
import {useReportLayout} from './useReportLayout';

const PICTURE_SIZE = 40;
/** With MAX_THAANA_SCALE, keeps the longest word on one line at 320 pt. */
const THAANA_WIDTH = 130;
const MAX_THAANA_SCALE = 1.15;

function PracticeButton({item}: {item: Letter | Word}): ReactElement {
  const sound = useSound();
  const thaana = isLetter(item) ? item.nameThaana : item.thaana;
  const english = isLetter(item) ? `letter ${item.nameLatin}` : item.english;
  return (
    <CardButton
      label={`Hear ${english}`}
      tone={TONES.sand}
      onPress={() => sound.speak([item.contentId])}
      style={styles.cell}
      faceStyle={styles.face}>
      <View style={styles.thumbnail}>
        {isLetter(item) ? (
          <LetterGlyph
            letter={item}
            size={PICTURE_SIZE}
            color={TONES.pink.text}
          />
        ) : (
          <Picture imageId={item.contentId} size={PICTURE_SIZE} />
        )}
      </View>
      <View style={styles.cell}>
        <ThaanaText
          size={28}
          align="left"
          maxWidth={THAANA_WIDTH}
          maxFontSizeMultiplier={MAX_THAANA_SCALE}>
          {thaana}
        </ThaanaText>
        <AppText variant="caption">{english}</AppText>
      </View>
      <Icon name="volume-high" size={24} color={TONES.sand.text} />
    </CardButton>
  );
}

export function PracticePanel({
  items,
}: {
  items: readonly (Letter | Word)[];
}): ReactElement {
  const sound = useSound();
  const columnCount = useReportLayout().isColumnWide ? 2 : 1;

  useEffect(() => sound.stopSpeech, [sound]);

  return (
    <Panel title="Practise together">
      <AppText variant="caption">
        {items.length > 0
          ? 'These were tricky. Tap one, listen, and say it together.'
          : 'Nothing is tricky right now. Letters and words that get missed will show here.'}
      </AppText>
      {chunk(items, columnCount).map(rowItems => (
        <View key={rowItems[0].contentId} style={styles.row}>
          {range(columnCount).map(index =>
            index < rowItems.length ? (
              <PracticeButton key={index} item={rowItems[index]} />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  cell: {flex: 1},
  face: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  thumbnail: {padding: 6, borderRadius: RADII.sm, backgroundColor: COLORS.card},
});
