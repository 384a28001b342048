import {useEffect, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardButton} from '../../../components/CardButton';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {usePageMargin} from '../../../components/ParentPage';
import {Picture} from '../../../components/Picture';
import {
  COLORS,
  RADII,
  SMALL_EDGE_HEIGHT,
  SPACING,
  TONES,
} from '../../../config/theme';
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
  const {isTablet, width} = useScreenMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const tabCentersRef = useRef(new Map<Topic, number>());
  // The tabs scroll across the page's margin, to the edge of the safe area.
  const pageMargin = usePageMargin();

  useEffect(() => {
    const centerX = tabCentersRef.current.get(selectedTopic) ?? 0;
    scrollRef.current?.scrollTo({x: Math.max(0, centerX - width / 2)});
  }, [selectedTopic, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, {marginHorizontal: -pageMargin}]}
      contentContainerStyle={[styles.tabs, {paddingHorizontal: pageMargin}]}>
      {RECORDABLE_TOPICS.map(topic => (
        <View
          key={topic.id}
          onLayout={({nativeEvent: {layout}}) =>
            tabCentersRef.current.set(topic, layout.x + layout.width / 2)
          }>
          <CardButton
            role="tab"
            label={topic.title}
            isSelected={topic === selectedTopic}
            onPress={() => onSelect(topic)}
            tone={topic === selectedTopic ? TONES.teal : TONES.white}
            radius={RADII.lg}
            edgeHeight={SMALL_EDGE_HEIGHT}
            faceStyle={styles.face}>
            <Picture imageId={topic.imageId} size={isTablet ? 28 : 22} />
            <AppText
              variant="heading"
              size={isTablet ? 17 : 16}
              color={COLORS.textOnTone}>
              {topic.title}
            </AppText>
          </CardButton>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding that keeps shadows from clipping.
  scrollView: {flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.md},
  tabs: {gap: SPACING.sm, paddingVertical: SPACING.md},
  face: {
    flexDirection: 'row',
    gap: 6,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
  },
});
