import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DISABLED_OPACITY} from '../config/theme';
import {Card, type CardAppearance} from './Card';
import {TapTarget, type ControlProps} from './TapTarget';

export function CardButton({
  tone,
  radius,
  edgeHeight,
  faceStyle,
  children,
  ...controlProps
}: CardAppearance & ControlProps): ReactElement {
  return (
    <TapTarget {...controlProps}>
      {isPressed => (
        <Card
          tone={tone}
          radius={radius}
          edgeHeight={edgeHeight}
          faceStyle={faceStyle}
          isPressed={isPressed}
          style={[styles.card, controlProps.isDisabled && styles.disabled]}>
          {children}
        </Card>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, pointerEvents: 'none'},
  disabled: {opacity: DISABLED_OPACITY},
});
