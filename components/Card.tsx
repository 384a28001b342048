import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {EDGE_HEIGHT, RADII, SHADOW, TONES, type Tone} from '../config/theme';

export interface CardAppearance {
  tone?: Tone;
  radius?: number;
  edgeHeight?: number;
  /** Style of the top face, which centers its children by default. */
  faceStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface CardProps extends CardAppearance, ViewProps {
  isPressed?: boolean;
}

/**
 * A raised surface whose face sinks into its bottom edge when pressed. Give it a
 * height, or a set or stretched width: otherwise Yoga grows it to its parent's height.
 */
export function Card({
  tone = TONES.white,
  radius = RADII.md,
  edgeHeight = EDGE_HEIGHT,
  isPressed = false,
  faceStyle,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const translateY = isPressed ? edgeHeight - 1 : 0;
  return (
    <View {...viewProps}>
      <View
        style={[
          styles.edge,
          {top: edgeHeight, borderRadius: radius, backgroundColor: tone.edge},
        ]}
      />
      <View
        style={[
          styles.face,
          {
            marginBottom: edgeHeight,
            borderRadius: radius,
            backgroundColor: tone.base,
            transform: [{translateY}],
          },
          faceStyle,
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {position: 'absolute', left: 0, right: 0, bottom: 0, boxShadow: SHADOW},
  face: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
