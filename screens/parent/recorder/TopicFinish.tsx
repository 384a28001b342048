import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {PopIn} from '../../../components/motion/PopIn';
import {Picture} from '../../../components/Picture';
import {RADII, SPACING, TONES} from '../../../config/theme';
import type {Topic} from '../../../content/topics';
import {useRecordings} from '../../../contexts/RecordingsContext';
import {
  countRecordedItems,
  getInitialItem,
  getNextTopic,
  getTopicItems,
  LETTERS_TOPIC,
  type RecordableItem,
} from './recordableItems';

const PICTURE_HEIGHT_RATIO = 0.17;

interface TopicFinishProps {
  topic: Topic;
  onSelect: (item: RecordableItem) => void;
}

/** Shows how much of a topic is recorded, and offers what to record next. */
export function TopicFinish({topic, onSelect}: TopicFinishProps): ReactElement {
  const {recordings} = useRecordings();
  const pictureSize = useScreenMetrics().height * PICTURE_HEIGHT_RATIO;
  const nextTopic = getNextTopic(topic);
  const itemCount = getTopicItems(topic).length;
  const recordedCount = countRecordedItems(topic, recordings);
  const isComplete = recordedCount === itemCount;
  const tone = isComplete ? TONES.green : TONES.blue;
  const noun = topic === LETTERS_TOPIC ? 'letters' : 'words';
  const title = isComplete
    ? `All ${itemCount} ${noun} are in your voice`
    : `${recordedCount} of ${itemCount} ${noun} recorded`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.finish}>
      <ScrollView
        nestedScrollEnabled
        contentContainerStyle={[styles.message, {backgroundColor: tone.tint}]}>
        <PopIn initialScale={0.5} style={styles.pictures}>
          <Picture imageId="word-dolphin" size={pictureSize} />
          {isComplete && (
            <Picture imageId="art-sparkles" size={pictureSize / 3} />
          )}
        </PopIn>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText align="center">
          {isComplete
            ? 'Your children will hear you in every game.'
            : 'The rest use the default voice for now.'}
        </AppText>
      </ScrollView>
      <View style={styles.buttons}>
        {!isComplete && (
          <Button
            label="Record the rest"
            tone={TONES.white}
            onPress={() => onSelect(getInitialItem(topic, recordings))}
            style={styles.button}
          />
        )}
        <Button
          label={`Next: ${nextTopic.title}`}
          onPress={() => onSelect(getInitialItem(nextTopic, recordings))}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  finish: {flex: 1, gap: SPACING.md},
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.md,
  },
  pictures: {flexDirection: 'row'},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1, width: 240},
});
