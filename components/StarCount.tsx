import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {formatCount} from './formatCount';
import {Picture} from './Picture';

interface StarCountProps {
  count: number;
  /** Font size of the number. */
  size: number;
}

export function StarCount({count, size}: StarCountProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(count, 'star')}
      style={[styles.row, {gap: size * 0.3}]}>
      <Picture imageId="word-star" size={size * 1.25} />
      <AppText variant="heading" size={size}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
