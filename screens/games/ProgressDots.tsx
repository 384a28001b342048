import {range} from 'es-toolkit/math';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {COLORS, RADII, SHADOW, TONES} from '../../config/theme';
import type {RoundProgress} from '../../domain/roundReducer';

function getDotColor(index: number, completedCount: number): string {
  if (index === completedCount) {
    return TONES.yellow.base;
  }
  return index < completedCount ? TONES.green.edge : COLORS.border;
}

export function ProgressDots({
  completedCount,
  totalCount,
  dotSize,
}: RoundProgress & {dotSize: number}): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Round progress"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={[
        styles.pill,
        {
          gap: dotSize * 0.3,
          paddingHorizontal: dotSize * 0.6,
          paddingVertical: dotSize * 0.45,
        },
      ]}>
      {range(totalCount).map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            {
              width: dotSize,
              height: dotSize,
              backgroundColor: getDotColor(index, completedCount),
            },
          ]}>
          {index < completedCount && (
            <Icon
              name="check-bold"
              size={Math.round(dotSize * 0.7)}
              color={COLORS.card}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row-reverse',
    borderRadius: RADII.round,
    backgroundColor: COLORS.card,
    boxShadow: SHADOW,
  },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
