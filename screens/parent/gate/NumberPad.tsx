import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Icon} from '../../../components/Icon';
import {OUTLINE, SPACING, TONES} from '../../../config/theme';
import {MAX_ANSWER_DIGITS} from '../../../domain/gate';

const DIGIT_ROWS = ['123', '456', '789'];

interface NumberPadProps {
  value: string;
  isDisabled: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function NumberPad({
  value,
  isDisabled,
  onChange,
  onSubmit,
}: NumberPadProps): ReactElement {
  const {isTablet} = useScreenMetrics();
  const gap = isTablet ? SPACING.lg : SPACING.sm;
  const symbolSize = isTablet ? 40 : 28;

  function renderDigitKey(digit: string): ReactElement {
    return (
      <CardButton
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => onChange((value + digit).slice(0, MAX_ANSWER_DIGITS))}
        style={styles.key}
        faceStyle={styles.digitFace}>
        <AppText variant="title" size={symbolSize} allowFontScaling={false}>
          {digit}
        </AppText>
      </CardButton>
    );
  }

  return (
    <View style={[styles.pad, {gap}]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={[styles.row, {gap}]}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, {gap}]}>
        <CardButton
          label="Erase"
          tone={TONES.yellow}
          isDisabled={isDisabled}
          onPress={() => onChange(value.slice(0, -1))}
          style={styles.key}>
          <Icon name="backspace-outline" size={symbolSize} />
        </CardButton>
        {renderDigitKey('0')}
        <CardButton
          label="Enter"
          tone={TONES.pink}
          isDisabled={isDisabled}
          onPress={onSubmit}
          style={styles.key}>
          <Icon name="check-bold" size={symbolSize} />
        </CardButton>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {flexGrow: 1},
  row: {flexGrow: 1, flexDirection: 'row', minHeight: 50},
  key: {flex: 1},
  digitFace: OUTLINE,
});
