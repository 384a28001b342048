import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {getRectStyle} from '../../../components/getRectStyle';
import {PopIn} from '../../../components/motion/PopIn';
import {Picture} from '../../../components/Picture';
import {RADII, SHADOW, TONES} from '../../../config/theme';
import {insetRect, type Rect} from '../../../domain/geometry';

/** Lets the child see the last word before the chest covers it. */
const DELAY_MS = 500;

/** The chest that springs out of the chart when every word is found. */
export function TreasureReveal({chart}: {chart: Rect}): ReactElement {
  const rect = insetRect(chart, chart.width * 0.22);
  return (
    <PopIn
      testID="treasure"
      initialScale={0}
      delayMs={DELAY_MS}
      style={[styles.disc, getRectStyle(rect)]}>
      <Picture imageId="art-treasure-chest" size={rect.width * 0.7} />
      <Picture
        imageId="art-sparkles"
        size={rect.width * 0.32}
        style={styles.sparkles}
      />
    </PopIn>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 6,
    borderColor: TONES.yellow.base,
    backgroundColor: TONES.blue.tint,
    boxShadow: SHADOW,
  },
  sparkles: {position: 'absolute', top: 0, right: 0},
});
