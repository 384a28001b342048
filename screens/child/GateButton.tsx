import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {RoundButton} from '../../components/RoundButton';

/** The lock in the top right corner of the safe area, which opens the gate. */
export function GateButton({onPress}: {onPress: () => void}): ReactElement {
  const {insets, gap, targetSize} = useScreenMetrics();

  return (
    <RoundButton
      label="Grown-ups"
      icon="lock"
      size={targetSize}
      style={[
        styles.button,
        {top: insets.top + gap, right: insets.right + gap},
      ]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute'},
});
