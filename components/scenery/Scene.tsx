import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getRectStyle} from '../getRectStyle';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {Picture} from '../Picture';
import {Backdrop} from './Backdrop';
import {SCENES} from './scenes';
import {
  layoutGroundSprites,
  layoutHorizonSprites,
  layoutSkyImages,
} from './spriteLayout';
import type {SceneDefinition} from './types';

export type SceneId = keyof typeof SCENES;

interface SceneProps {
  sceneId: SceneId;
  /** Height of the strip at the bottom of the screen that no control covers. */
  groundHeight: number;
}

function SceneView({sceneId, groundHeight}: SceneProps): ReactElement {
  const screen = useScreenMetrics();
  const {insets} = screen;
  const scene: SceneDefinition = SCENES[sceneId];
  const topBar = {
    x: insets.left,
    y: insets.top + screen.gap,
    width: screen.width - insets.left - insets.right,
    height: screen.targetSize,
  };
  const images = [
    ...layoutSkyImages(scene, topBar, screen.isTablet),
    ...layoutHorizonSprites(scene, screen, groundHeight),
    ...layoutGroundSprites(scene.groundClusters, screen, groundHeight),
  ];

  return (
    <View aria-hidden style={styles.scene}>
      <Backdrop scene={scene} screen={screen} groundHeight={groundHeight} />
      {images.map((image, index) => (
        <Picture
          key={index}
          imageId={image.imageId}
          size={image.width}
          style={getRectStyle(image)}
        />
      ))}
    </View>
  );
}

/** The full-screen backdrop of a child screen. */
export const Scene = memo(SceneView);

const styles = StyleSheet.create({
  scene: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
