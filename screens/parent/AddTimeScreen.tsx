import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ChildName} from '../../components/ChildName';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {Panel} from '../../components/Panel';
import {ParentPage} from '../../components/ParentPage';
import {SPACING, TONES} from '../../config/theme';
import {useChildren} from '../../contexts/ChildrenContext';
import {useAddBonusMinutes} from '../../contexts/ScreenTimeContext';
import type {ScreenProps} from '../routes';
import {ActionCard} from './ActionCard';
import {Columns} from './Columns';
import {UsageSummary} from './UsageSummary';

export function AddTimeScreen({
  navigation,
}: ScreenProps<'AddTime'>): ReactElement {
  const {activeChild} = useChildren();
  const {isTablet} = useScreenMetrics();
  const addBonusMinutes = useAddBonusMinutes();

  function addTime(extraMin: number): void {
    addBonusMinutes(extraMin);
    navigation.goBack();
  }

  function openParentMenu(): void {
    navigation.reset({
      index: 1,
      routes: [{name: 'ChildPicker'}, {name: 'ParentMenu'}],
    });
  }

  return (
    <ParentPage title="Add time" onBack={navigation.goBack}>
      <Columns
        left={
          activeChild && (
            <Panel style={styles.summary}>
              <Avatar
                avatarId={activeChild.avatarId}
                size={isTablet ? 190 : 64}
                hasRing
              />
              <ChildName
                name={activeChild.name}
                size={isTablet ? 34 : 22}
                align="center"
              />
              <UsageSummary child={activeChild} />
              <AppText variant="caption" align="center">
                Extra time is for today only.
              </AppText>
            </Panel>
          )
        }
        right={
          <>
            <ActionCard
              label="Add 10 minutes"
              description="A few more games"
              icon="clock-plus-outline"
              tone={TONES.teal}
              onPress={() => addTime(10)}
            />
            <ActionCard
              label="Add 30 minutes"
              description="A longer play"
              icon="clock-plus"
              tone={TONES.green}
              onPress={() => addTime(30)}
            />
            <ActionCard
              label="Switch child"
              description="Someone else's turn"
              icon="account-switch"
              tone={TONES.white}
              onPress={() => navigation.popToTop()}
            />
            <ActionCard
              label="Parent menu"
              description="Change the daily limit"
              icon="cog"
              tone={TONES.white}
              onPress={openParentMenu}
            />
          </>
        }
      />
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
});
