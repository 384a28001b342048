import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {Drag} from './useDrag';

interface DragSurfaceProps {
  drag: Drag;
  children: ReactNode;
}

/**
 * Receives the touches of the whole board. The gesture would cancel a button
 * among its children, so buttons are later siblings of the surface.
 */
export function DragSurface({drag, children}: DragSurfaceProps): ReactElement {
  return (
    <GestureDetector gesture={drag.gesture}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {...StyleSheet.absoluteFill, pointerEvents: 'box-only'},
});
