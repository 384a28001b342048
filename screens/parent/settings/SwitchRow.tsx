import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Switch, View} from 'react-native';
import {COLORS, TONES} from '../../../config/theme';
import {InfoRow, type InfoRowProps} from '../InfoRow';

const TRACK_COLORS = {false: TONES.white.edge, true: TONES.teal.base};

interface SwitchRowProps extends InfoRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a Switch alone is under 44 pt high. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({pressed}) => pressed && styles.pressed}>
      <InfoRow {...rowProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={TRACK_COLORS}
            thumbColor={COLORS.card}
          />
        </View>
      </InfoRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  indicator: {pointerEvents: 'none'},
});
