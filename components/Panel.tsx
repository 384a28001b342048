import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLORS, OUTLINE, RADII, SPACING} from '../config/theme';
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
    ...OUTLINE,
    borderBottomWidth: 5,
    backgroundColor: COLORS.card,
  },
});
