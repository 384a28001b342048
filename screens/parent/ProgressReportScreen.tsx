import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ChildName} from '../../components/ChildName';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {ParentPage} from '../../components/ParentPage';
import {StarCount} from '../../components/StarCount';
import {SPACING, TONES} from '../../config/theme';
import {useChildren} from '../../contexts/ChildrenContext';
import type {Child} from '../../domain/types';
import type {ScreenProps} from '../routes';
import {ReportMessage} from './report/ReportMessage';
import {ReportPanels} from './report/ReportPanels';
import {useReport} from './report/useReport';

function ChildSummary({child}: {child: Child}): ReactElement {
  const {isTablet} = useScreenMetrics();
  return (
    <View style={styles.summary}>
      <Avatar avatarId={child.avatarId} size={isTablet ? 68 : 52} hasRing />
      <View style={styles.summaryDetails}>
        <ChildName
          name={child.name}
          size={isTablet ? 30 : 22}
          style={styles.name}
        />
        <StarCount count={child.stars} size={isTablet ? 26 : 20} />
      </View>
    </View>
  );
}

function ReportContent({
  childId,
  onBack,
}: {
  childId: string;
  onBack: () => void;
}): ReactElement {
  const {state, reloadReport} = useReport(childId);

  if (state.status === 'loading') {
    return (
      <View style={styles.loading}>
        <ActivityIndicator size="large" color={TONES.teal.edge} />
        <AppText>Getting the report ready</AppText>
      </View>
    );
  }
  if (state.status === 'failed') {
    return (
      <ReportMessage
        imageId="word-hermit-crab"
        title="The report didn't load"
        message="Nothing has been deleted. Please try again.">
        <Button
          label="Retry"
          icon="refresh"
          style={styles.button}
          onPress={reloadReport}
        />
      </ReportMessage>
    );
  }
  if (state.report.isEmpty) {
    return (
      <ReportMessage
        imageId="word-dhoni"
        title="No games played yet"
        message="Start with Learn the letters together. Progress will show up here.">
        <Button
          label="Back to the menu"
          style={styles.button}
          onPress={onBack}
        />
      </ReportMessage>
    );
  }
  return <ReportPanels report={state.report} />;
}

export function ProgressReportScreen({
  navigation,
  route,
}: ScreenProps<'ProgressReport'>): ReactElement {
  const {childId} = route.params;
  const child = useChildren().children.find(({id}) => id === childId);
  return (
    <ParentPage title="Progress report" onBack={navigation.goBack}>
      {child && <ChildSummary child={child} />}
      <ReportContent
        key={childId}
        childId={childId}
        onBack={navigation.goBack}
      />
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  summaryDetails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  name: {flexGrow: 1, flexShrink: 1},
  button: {width: 240, maxWidth: '100%'},
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
