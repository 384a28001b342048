import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {StatCards} from '../../../components/StatCards';
import {LETTERS} from '../../../content/letters';
import type {Report} from '../../../domain/report';
import {LettersPanel} from './LettersPanel';
import {MinutesPanel} from './MinutesPanel';
import {PracticePanel} from './PracticePanel';
import {RoundsPanel} from './RoundsPanel';
import {TopicsPanel} from './TopicsPanel';
import {useReportLayout} from './useReportLayout';

export function ReportPanels({report}: {report: Report}): ReactElement {
  const {gap} = useScreenMetrics();
  const {hasTwoColumns} = useReportLayout();

  const letters = <LettersPanel statuses={report.letterStatuses} />;
  const practice = <PracticePanel items={report.practiceItems} />;
  const minutes = <MinutesPanel days={report.days} />;
  const topics = <TopicsPanel topics={report.topics} />;
  const rounds = <RoundsPanel groups={report.resultGroups} />;

  return (
    <>
      <StatCards
        stats={[
          {
            label: 'Letters mastered',
            value: `${report.masteredLetterCount} of ${LETTERS.length}`,
          },
          {label: 'Words learned', value: String(report.learnedWordCount)},
          {label: 'Rounds played', value: String(report.roundCount)},
        ]}
      />
      {hasTwoColumns ? (
        <View style={[styles.columns, {gap}]}>
          <View style={[styles.column, {gap}]}>
            {letters}
            {minutes}
            {rounds}
          </View>
          <View style={[styles.column, {gap}]}>
            {practice}
            {topics}
          </View>
        </View>
      ) : (
        <>
          {letters}
          {practice}
          {minutes}
          {topics}
          {rounds}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  column: {flex: 1},
});
