import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SHADOW, TONES} from '../config/theme';
import type {Rect} from '../domain/geometry';
import {useScreenMetrics, type ScreenMetrics} from './hooks/useScreenMetrics';
import {RoundButton} from './RoundButton';

export function getHeaderHeight({
  insets,
  gap,
  targetSize,
}: ScreenMetrics): number {
  return insets.top + targetSize + 2 * gap;
}

/** Returns the safe area that the header leaves free, with a margin around it. */
export function getAreaBelowHeader(metrics: ScreenMetrics): Rect {
  const {width, height, insets, gap} = metrics;
  const x = insets.left + gap;
  const y = getHeaderHeight(metrics) + gap;
  return {
    x,
    y,
    width: width - x - insets.right - gap,
    height: height - y - Math.max(insets.bottom, gap),
  };
}

interface HeaderProps {
  onBack: () => void;
  children: ReactNode;
}

/** The pink curved panel with a back button, followed by its children in a row. */
export function Header({onBack, children}: HeaderProps): ReactElement {
  const {insets, gap, targetSize} = useScreenMetrics();
  return (
    <View
      style={[
        styles.header,
        {
          gap: gap * 0.8,
          paddingTop: insets.top + gap,
          paddingBottom: gap,
          paddingLeft: insets.left + gap * 1.3,
          paddingRight: insets.right + gap * 1.3,
        },
      ]}>
      <RoundButton
        label="Back"
        icon="arrow-left"
        size={targetSize}
        onPress={onBack}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomLeftRadius: RADII.xl,
    borderBottomRightRadius: RADII.xl,
    backgroundColor: TONES.pink.base,
    boxShadow: SHADOW,
  },
});
