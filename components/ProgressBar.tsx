import {clamp} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, TONES, type Tone} from '../config/theme';

interface ProgressBarProps {
  /** Filled part of the bar, from 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  tone = TONES.teal,
}: ProgressBarProps): ReactElement {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: `${clamp(fraction, 0, 1) * 100}%`,
            backgroundColor: tone.base,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 10,
    borderRadius: RADII.round,
    backgroundColor: COLORS.border,
  },
  fill: {height: '100%', borderRadius: RADII.round},
});
