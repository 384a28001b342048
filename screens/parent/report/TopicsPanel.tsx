import {orderBy} from 'es-toolkit/array';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Panel} from '../../../components/Panel';
import {Picture} from '../../../components/Picture';
import {ProgressBar} from '../../../components/ProgressBar';
import {getToneAt, SPACING} from '../../../config/theme';
import type {TopicProgress} from '../../../domain/report';

export function TopicsPanel({
  topics,
}: {
  topics: readonly TopicProgress[];
}): ReactElement {
  const sortedTopics = orderBy(
    topics,
    ['learnedCount', 'startedCount'],
    ['desc', 'desc'],
  );
  return (
    <Panel title="Words learned by topic">
      {sortedTopics.map(({topic, wordCount, learnedCount}, index) => (
        <View
          key={topic.id}
          accessible
          aria-label={`${topic.title}: ${learnedCount} of ${wordCount} learned`}
          style={styles.row}>
          <Picture imageId={topic.imageId} size={38} />
          <View style={styles.details}>
            <View style={styles.labels}>
              <AppText variant="label">{topic.title}</AppText>
              <AppText variant="caption">{`${learnedCount} of ${wordCount}`}</AppText>
            </View>
            <ProgressBar
              fraction={learnedCount / wordCount}
              tone={getToneAt(index)}
            />
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  details: {flex: 1, gap: SPACING.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
