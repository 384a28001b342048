import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLORS, RADII, SHADOW, SPACING, TONES} from '../config/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** A small message for parents. It stays clear of the keyboard and takes no touches. */
export function Toast({message}: {message: string}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, {top: insets.top + SPACING.md}]}>
      <View accessible role="alert" style={styles.toast}>
        <Icon name="alert-circle" size={22} color={TONES.yellow.base} />
        <AppText
          allowFontScaling
          variant="caption"
          color={COLORS.card}
          style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: COLORS.text,
    boxShadow: SHADOW,
  },
  message: {flexShrink: 1},
});
