import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {Icon} from '../../components/Icon';
import {ParentPage} from '../../components/ParentPage';
import {SPACING, TONES} from '../../config/theme';
import {useChildren} from '../../contexts/ChildrenContext';
import {useRecordings} from '../../contexts/RecordingsContext';
import type {ScreenProps} from '../routes';
import {ActionCard} from './ActionCard';
import {Columns} from './Columns';
import {useChildDraftRef} from './editor/ChildDraftContext';
import {FooterButton} from './FooterButton';
import {ChildCard} from './menu/ChildCard';
import {EmptyChildList} from './menu/EmptyChildList';
import {FamilyStats} from './menu/FamilyStats';
import {VoiceTip} from './menu/VoiceTip';

const MAX_CHILDREN_WITH_TIP = 2;

export function ParentMenuScreen({
  navigation,
}: ScreenProps<'ParentMenu'>): ReactElement {
  const {children} = useChildren();
  const {recordings} = useRecordings();
  const {isTablet} = useScreenMetrics();
  const draftRef = useChildDraftRef();
  const [initialChildCount] = useState(children.length);
  const hasChildren = children.length > 0;
  // On a phone, the tip would push the actions out of view.
  const isTipVisible =
    isTablet &&
    hasChildren &&
    children.length <= MAX_CHILDREN_WITH_TIP &&
    recordings.size === 0;
  const hasAddedChild = children.length > initialChildCount;

  // Reopens an editor that was unmounted with unsaved changes when the gate locked.
  useEffect(() => {
    if (draftRef.current) {
      navigation.navigate('ChildEditor', {childId: draftRef.current.childId});
    }
  }, [draftRef, navigation]);

  const childCards = children.map(child => (
    <ChildCard
      key={child.id}
      child={child}
      onOpenReport={() =>
        navigation.navigate('ProgressReport', {childId: child.id})
      }
      onEdit={() => navigation.navigate('ChildEditor', {childId: child.id})}
    />
  ));

  return (
    <ParentPage
      title="Grown-ups"
      onBack={navigation.goBack}
      footer={
        hasAddedChild && (
          <FooterButton
            label="Start playing"
            icon="play"
            tone={TONES.yellow}
            onPress={navigation.goBack}
          />
        )
      }>
      {(hasChildren || isTablet) && <FamilyStats />}
      <Columns
        leftFlex={1.5}
        left={
          <>
            {hasChildren ? childCards : <EmptyChildList />}
            {isTipVisible && (
              <VoiceTip onPress={() => navigation.navigate('VoiceRecorder')} />
            )}
          </>
        }
        right={
          <>
            <ActionCard
              label="Add child"
              description="Name, animal and limit"
              icon="account-plus"
              tone={TONES.teal}
              onPress={() => navigation.navigate('ChildEditor', {})}
            />
            <ActionCard
              label="Voice recordings"
              description="Let them hear your voice"
              icon="microphone"
              tone={TONES.orange}
              onPress={() => navigation.navigate('VoiceRecorder')}
            />
            <ActionCard
              label="Settings"
              description="Sound, music and your data"
              icon="cog"
              tone={TONES.blue}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <View style={styles.privacyNote}>
        <Icon name="shield-check" size={22} color={TONES.teal.edge} />
        <AppText variant="caption" style={styles.privacyText}>
          Everything stays on this device.
        </AppText>
      </View>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  privacyText: {flexShrink: 1},
});
