import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';

const MIN_TWO_COLUMN_WIDTH = 740;

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** Width of the left column relative to the right one. */
  leftFlex?: number;
}

/** Two columns that stack in portrait, on narrow screens and at large font sizes. */
export function Columns({
  left,
  right,
  leftFlex = 1,
}: ColumnsProps): ReactElement {
  const {width, isLandscape, gap} = useScreenMetrics();
  const {fontScale} = useWindowDimensions();
  const isRow = isLandscape && width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={[{gap}, isRow && styles.row]}>
      <View style={[{gap}, isRow && {flex: leftFlex}]}>{left}</View>
      <View style={[{gap}, isRow && styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  right: {flex: 1},
});
