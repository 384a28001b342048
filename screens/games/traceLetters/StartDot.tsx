import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {COLORS, RADII, TONES} from '../../../config/theme';
import {getSquareAround, type Point} from '../../../domain/geometry';
import {AnswerMotion} from '../drag/AnswerMotion';

interface StartDotProps {
  strokeNumber: number;
  center: Point;
  size: number;
  isCurrent: boolean;
  missCount: number;
}

export function StartDot({
  strokeNumber,
  center,
  size,
  isCurrent,
  missCount,
}: StartDotProps): ReactElement {
  return (
    <AnswerMotion
      rect={getSquareAround(center, size)}
      missCount={isCurrent ? missCount : 0}>
      <View
        accessible
        role="img"
        aria-label={`Start of stroke ${strokeNumber}`}
        style={[styles.dot, isCurrent ? styles.current : styles.later]}>
        <AppText
          variant="heading"
          align="center"
          size={size * 0.54}
          color={isCurrent ? COLORS.card : TONES.sand.text}>
          {strokeNumber}
        </AppText>
      </View>
    </AnswerMotion>
  );
}

const styles = StyleSheet.create({
  dot: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: COLORS.card,
  },
  current: {backgroundColor: TONES.green.text},
  later: {backgroundColor: TONES.sand.edge, transform: [{scale: 0.8}]},
});
