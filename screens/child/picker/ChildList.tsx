import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import type {Size} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {Child} from '../../../domain/types';
import {ChildTile} from './ChildTile';

const TILE_ASPECT_RATIO = 0.73;
const MIN_TILE_WIDTH = 112;
const MAX_TILE_HEIGHT = 370;

interface ChildListProps {
  childList: readonly Child[];
  size: Size;
  onSelect: (child: Child) => void;
}

/** Tiles shrink until all of them fit, and scroll once they reach their minimum. */
export function ChildList({
  childList,
  size,
  onSelect,
}: ChildListProps): ReactElement {
  const {gap} = useScreenMetrics();
  const [cell] = layoutGrid(
    childList.length,
    {x: 0, y: 0, width: size.width - 2 * gap, height: size.height - gap},
    {
      gap,
      minAspectRatio: TILE_ASPECT_RATIO,
      maxAspectRatio: TILE_ASPECT_RATIO,
      maxCellHeight: MAX_TILE_HEIGHT,
    },
  );
  const tileWidth = Math.max(MIN_TILE_WIDTH, Math.floor(cell.width));

  return (
    <ScrollView
      style={size}
      contentContainerStyle={[styles.tiles, {gap, padding: gap / 2}]}>
      {childList.map(child => (
        <ChildTile
          key={child.id}
          child={child}
          width={tileWidth}
          onPress={() => onSelect(child)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
  },
});
