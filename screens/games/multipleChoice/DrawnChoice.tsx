import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {CheckBadge} from '../../../components/CheckBadge';
import {getRectStyle} from '../../../components/getRectStyle';
import {PRESSED_SCALE} from '../../../config/theme';
import type {Word} from '../../../content/words';
import type {Rect} from '../../../domain/geometry';
import type {ChoiceFaceProps} from './ChoiceTarget';

const DRAWING_SIZE = {width: 300, height: 100};

interface DrawnChoiceProps extends ChoiceFaceProps<Word> {
  /** From back to front, in a 300 x 100 box that is stretched to rect. */
  layers: readonly (readonly [pathData: string, color: string])[];
  /** The part of that box which holds the content. */
  contentBox: Rect;
  renderContent: (contentRect: Rect) => ReactNode;
}

/** A choice drawn as an object of its scene. */
export function DrawnChoice({
  rect,
  isPressed,
  isSelected,
  layers,
  contentBox,
  renderContent,
}: DrawnChoiceProps): ReactElement {
  const scaleX = rect.width / DRAWING_SIZE.width;
  const scaleY = rect.height / DRAWING_SIZE.height;
  const contentRect = {
    x: contentBox.x * scaleX,
    y: contentBox.y * scaleY,
    width: contentBox.width * scaleX,
    height: contentBox.height * scaleY,
  };

  return (
    <View style={isPressed && styles.pressed}>
      <Svg
        width={rect.width}
        height={rect.height}
        viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}
        preserveAspectRatio="none">
        {layers.map(([pathData, color]) => (
          <Path key={pathData} d={pathData} fill={color} />
        ))}
      </Svg>
      <View style={[styles.content, getRectStyle(contentRect)]}>
        {renderContent(contentRect)}
      </View>
      {isSelected && <CheckBadge size={rect.height * 0.32} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: {transform: [{scale: PRESSED_SCALE}]},
  content: {justifyContent: 'center'},
});
