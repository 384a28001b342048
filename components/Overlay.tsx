import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS} from '../config/theme';
import {useScreenMetrics} from './hooks/useScreenMetrics';

interface OverlayProps {
  label: string;
  children: ReactNode;
}

/** Dims the screen and centers its children in the safe area. */
export function Overlay({label, children}: OverlayProps): ReactElement {
  const {insets, gap} = useScreenMetrics();
  return (
    <View
      role="dialog"
      aria-label={label}
      style={[
        styles.scrim,
        {
          paddingTop: insets.top + gap,
          paddingBottom: insets.bottom + gap,
          paddingLeft: insets.left + gap,
          paddingRight: insets.right + gap,
        },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.scrim,
  },
});
