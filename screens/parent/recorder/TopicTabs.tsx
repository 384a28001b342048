import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {Picture} from '../../../components/Picture';
import {COLORS, RADII, SPACING, TONES} from '../../../config/theme';
import type {Topic} from '../../../content/topics';
import {RECORDABLE_TOPICS} from './recordableItems';

interface TopicTabsProps {
  selectedTopic: Topic;
  onSelect: (topic: Topic) => void;
}

export function TopicTabs({
  selectedTopic,
  onSelect,
}: TopicTabsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}>
      {RECORDABLE_TOPICS.map(topic => (
        <CardButton
          key={topic.id}
          role="tab"
          label={topic.title}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
          tone={topic === selectedTopic ? TONES.teal : TONES.white}
          radius={RADII.lg}
          edgeHeight={4}
          faceStyle={styles.face}>
          <Picture imageId={topic.imageId} size={28} />
          <AppText variant="heading" size={17} color={COLORS.textOnTone}>
            {topic.title}
          </AppText>
        </CardButton>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding that keeps shadows from clipping.
  scrollView: {flexGrow: 0, flexShrink: 0, margin: -SPACING.md},
  tabs: {gap: SPACING.sm, padding: SPACING.md},
  face: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 46,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
});
