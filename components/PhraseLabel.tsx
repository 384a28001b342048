import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../config/theme';
import {PHRASES, type PhraseId} from '../content/phrases';
import {AppText} from './AppText';
import {ThaanaText} from './ThaanaText';

const MIN_CAPTION_SIZE = 10;

interface PhraseLabelProps {
  phraseId: PhraseId;
  /** Font size of the Dhivehi line. */
  size: number;
  maxWidth?: number;
  color?: string;
  align?: 'center' | 'right';
}

/** A Dhivehi phrase above its small English caption. */
export function PhraseLabel({
  phraseId,
  size,
  maxWidth,
  color = COLORS.text,
  align = 'center',
}: PhraseLabelProps): ReactElement {
  const {thaana, english} = PHRASES[phraseId];
  return (
    <View style={styles.label}>
      <ThaanaText size={size} maxWidth={maxWidth} color={color} align={align}>
        {thaana}
      </ThaanaText>
      <AppText
        variant="label"
        size={Math.max(MIN_CAPTION_SIZE, Math.round(size * 0.48))}
        color={color}
        align={align}
        style={{marginTop: size * -0.22}}>
        {english}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {alignSelf: 'stretch', justifyContent: 'center'},
});
