import {chunk} from 'es-toolkit/array';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import type {Size} from '../../../domain/geometry';
import {layoutGrid} from '../../../domain/gridLayout';
import type {Child} from '../../../domain/types';
import {ChildTile} from './ChildTile';

const TILE_ASPECT_RATIO = 0.76;
const MIN_TILE_WIDTH = 108;
const MAX_TILE_HEIGHT = 400;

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
  const maxColumnCount = Math.max(
    1,
    Math.floor((size.width - gap) / (tileWidth + gap)),
  );
  const rowCount = Math.ceil(childList.length / maxColumnCount);
  const rows = chunk(childList, Math.ceil(childList.length / rowCount));

  return (
    <ScrollView
      style={size}
      contentContainerStyle={[styles.rows, {gap, paddingVertical: gap / 2}]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, {gap}]}>
          {row.map(child => (
            <ChildTile
              key={child.id}
              child={child}
              width={tileWidth}
              height={tileWidth / TILE_ASPECT_RATIO}
              onPress={() => onSelect(child)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: {flexGrow: 1, justifyContent: 'center'},
  row: {flexDirection: 'row-reverse', justifyContent: 'center'},
});
