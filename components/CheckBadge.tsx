import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADII, TONES} from '../config/theme';
import {Icon} from './Icon';

/** A tick on the top right corner of its parent. */
export function CheckBadge({size}: {size: number}): ReactElement {
  const offset = size * -0.18;
  return (
    <View
      testID="check-badge"
      style={[
        styles.badge,
        {width: size, height: size, top: offset, right: offset},
      ]}>
      <Icon
        name="check-bold"
        size={Math.round(size * 0.6)}
        color={COLORS.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.card,
    backgroundColor: TONES.green.edge,
    pointerEvents: 'none',
  },
});
