import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {SPACING, TONES} from '../../../config/theme';
import type {Topic} from '../../../content/topics';
import {useRecordings} from '../../../contexts/RecordingsContext';
import {ItemTile} from './ItemTile';
import {
  countRecordedItems,
  getTopicItems,
  LETTERS_TOPIC,
  type RecordableItem,
} from './recordableItems';

/** Divisors of 24, so that the letters fill every row. */
const COLUMN_COUNTS = [8, 6, 4, 3, 2];
const TILE_GAP = SPACING.sm;
const MIN_LETTER_TILE_WIDTH = 84;
/** Fits the longest title, "Grandmother", on one line. */
const MIN_WORD_TILE_WIDTH = 104;

interface ItemGridProps {
  topic: Topic;
  selectedItem?: RecordableItem;
  onSelect: (item: RecordableItem) => void;
}

/** The items of a topic, right to left, under a count of the recorded ones. */
export function ItemGrid({
  topic,
  selectedItem,
  onSelect,
}: ItemGridProps): ReactElement {
  const {recordings} = useRecordings();
  const {width, fontScale} = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(width);

  const items = getTopicItems(topic);
  const recordedCount = countRecordedItems(topic, recordings);
  const minTileWidth =
    topic === LETTERS_TOPIC ? MIN_LETTER_TILE_WIDTH : MIN_WORD_TILE_WIDTH;
  const maxColumnCount = gridWidth / (minTileWidth * fontScale + TILE_GAP);
  const columnCount = COLUMN_COUNTS.find(count => count <= maxColumnCount) ?? 1;

  return (
    <View style={styles.section}>
      <View style={styles.summary}>
        <AppText role="heading" variant="heading">
          {topic.title}
        </AppText>
        <AppText variant="caption">
          {recordedCount} of {items.length} in your voice
        </AppText>
      </View>
      <ProgressBar fraction={recordedCount / items.length} tone={TONES.green} />
      <View
        style={styles.grid}
        onLayout={event => setGridWidth(event.nativeEvent.layout.width)}>
        {items.map(item => (
          <View
            key={item.contentId}
            style={{
              width: Math.floor(gridWidth / columnCount),
              padding: TILE_GAP / 2,
            }}>
            <ItemTile
              item={item}
              minWidth={minTileWidth}
              isCustom={recordings.has(item.contentId)}
              isSelected={item === selectedItem}
              onPress={() => onSelect(item)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  grid: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    marginHorizontal: -TILE_GAP / 2,
  },
});
