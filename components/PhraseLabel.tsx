import {clamp} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../config/theme';
import {PHRASES, type PhraseId} from '../content/phrases';
import {AppText} from './AppText';
import {ThaanaText} from './ThaanaText';

const MIN_CAPTION_SIZE = 10;
const MAX_CAPTION_SIZE = 21;

interface PhraseLabelProps {
  phraseId: PhraseId;
  /** Replaces the phrase's English caption; null omits it. */
  caption?: string | null;
  /** Font size of the Dhivehi line. */
  size: number;
  maxWidth?: number;
  color?: string;
  align?: 'center' | 'right';
}

/** A Dhivehi phrase above its small English caption. */
export function PhraseLabel({
  phraseId,
  caption = PHRASES[phraseId].english,
  size,
  maxWidth,
  color = COLORS.text,
  align = 'center',
}: PhraseLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <ThaanaText size={size} maxWidth={maxWidth} color={color} align={align}>
        {PHRASES[phraseId].thaana}
      </ThaanaText>
      {caption !== null && (
        <AppText
          variant="label"
          size={clamp(
            Math.round(size * 0.5),
            MIN_CAPTION_SIZE,
            MAX_CAPTION_SIZE,
          )}
          color={color}
          align={align}
          style={{marginTop: size * -0.22}}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {alignSelf: 'stretch', justifyContent: 'center'},
});
