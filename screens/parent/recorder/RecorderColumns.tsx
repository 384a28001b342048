import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {Panel} from '../../../components/Panel';
import {RADII, SPACING} from '../../../config/theme';
import {ItemGrid} from './ItemGrid';
import type {RecordableItem} from './recordableItems';
import {RecordingTips} from './RecordingTips';
import {useRecorderLayout} from './useRecorderLayout';

interface RecorderColumnsProps {
  selectedItem: RecordableItem;
  onSelect: (item: RecordableItem) => void;
  children: ReactNode;
}

/** The tablet layout: the list scrolls beside the recorder, which stays in view. */
export function RecorderColumns({
  selectedItem,
  onSelect,
  children,
}: RecorderColumnsProps): ReactElement {
  const {isLandscape} = useScreenMetrics();
  const {areTipsVisible} = useRecorderLayout();
  const {topic} = selectedItem;

  return (
    <View style={styles.container}>
      <View style={styles.columns}>
        <ScrollView
          key={topic.id}
          nestedScrollEnabled
          style={styles.list}
          contentContainerStyle={styles.listContent}>
          <ItemGrid
            topic={topic}
            selectedItem={selectedItem}
            onSelect={onSelect}
          />
        </ScrollView>
        <View style={[styles.recorder, isLandscape && styles.wideRecorder]}>
          <Panel style={styles.panel}>{children}</Panel>
          {areTipsVisible && <RecordingTips />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  // Absolute, so that the list does not lengthen the page. The negative offset
  // cancels the list's padding, which keeps its shadows from clipping.
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.md,
    right: 0,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  list: {flex: 1},
  listContent: {paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm},
  recorder: {width: 340, gap: SPACING.xl},
  wideRecorder: {width: 390},
  panel: {flex: 1, borderRadius: RADII.xl},
});
