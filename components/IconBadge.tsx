import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../config/theme';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size: number;
  backgroundColor: string;
  color?: string;
}

/** An icon in a flat circle. */
export function IconBadge({
  icon,
  size,
  backgroundColor,
  color,
}: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
