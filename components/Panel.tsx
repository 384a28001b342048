import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLORS, RADII, SPACING} from '../config/theme';
import {AppText} from './AppText';

interface PanelProps extends ViewProps {
  title?: string;
}

/** A flat white section of a parent screen. */
export function Panel({
  title,
  children,
  style,
  ...viewProps
}: PanelProps): ReactElement {
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderBottomWidth: 5,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});
