import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  use,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Pressable, type StyleProp, type ViewStyle} from 'react-native';
import {Pressable as GesturePressable} from 'react-native-gesture-handler';
import {acceptTap} from './doubleTapFilter';
import {useStableCallback} from './hooks/useStableCallback';

/**
 * True on game boards. Android sends every finger to the first finger's view,
 * so a resting palm blocks React Native's Pressable but not gesture-handler's.
 */
export const MultiTouchContext = createContext(false);

const MULTI_TOUCH_PROPS = {
  // Forwarded to the native button. By default a held button blocks all others.
  exclusive: false,
  accessibilityActions: [{name: 'activate'}],
};

/** A press by keyboard or screen reader has no position. */
interface PressEvent {
  nativeEvent?: {pageX?: number; pageY?: number};
}

export interface ControlProps {
  /** Accessibility label. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'tab';
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface TapTargetProps extends ControlProps {
  /** For moving targets, which can leave the finger before it lifts. */
  activatesOnTouchDown?: boolean;
  children: (isPressed: boolean) => ReactNode;
}

/** The touch and accessibility behaviour of every control, with no look. */
export function TapTarget({
  label,
  onPress,
  role = 'button',
  isSelected,
  isDisabled = false,
  activatesOnTouchDown = false,
  children,
  ...viewProps
}: TapTargetProps): ReactElement {
  const isMultiTouch = use(MultiTouchContext);
  const instanceId = useId();
  // Undefined on the failure screens, which are outside the navigator.
  const navigation = use(NavigationContext);
  const handlePress = useStableCallback((event?: PressEvent) => {
    // A second tap can reach a screen that the first tap has already left.
    const isScreenFocused = navigation?.isFocused() ?? true;
    if (isDisabled || !isScreenFocused) {
      return;
    }
    const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
    if (!x || !y || acceptTap(`${instanceId} ${label}`, {x, y})) {
      onPress();
    }
  });
  const selection =
    role === 'radio' ? {checked: isSelected} : {selected: isSelected};
  const pressableProps = {
    ...viewProps,
    accessibilityRole: role,
    accessibilityLabel: label,
    accessibilityState: {disabled: isDisabled, ...selection},
    'aria-checked': selection.checked,
    'aria-selected': selection.selected,
    'aria-disabled': isDisabled,
    disabled: isDisabled,
    onPress: activatesOnTouchDown ? undefined : handlePress,
    onPressIn: activatesOnTouchDown ? handlePress : undefined,
    children: ({pressed}: {pressed: boolean}): ReactNode => children(pressed),
  };

  return isMultiTouch ? (
    <GesturePressable
      {...pressableProps}
      {...MULTI_TOUCH_PROPS}
      onAccessibilityAction={() => handlePress()}
    />
  ) : (
    <Pressable {...pressableProps} />
  );
}
