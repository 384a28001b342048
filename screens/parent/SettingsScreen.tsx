import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {Panel} from '../../components/Panel';
import {ParentPage} from '../../components/ParentPage';
import {TONES} from '../../config/theme';
import {useSettings} from '../../contexts/SettingsContext';
import type {ScreenProps} from '../routes';
import {ActionCard} from './ActionCard';
import {AppBanner} from './AppBanner';
import {Columns} from './Columns';
import {InfoRow} from './InfoRow';
import {SwitchRow} from './settings/SwitchRow';
import {useDeleteAllData} from './settings/useDeleteAllData';
import {useConfirmDialog} from './useConfirmDialog';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {settings, updateSettings} = useSettings();
  const {isTablet} = useScreenMetrics();
  const deleteAllData = useDeleteAllData();
  const {confirmDialog, requestConfirmation} = useConfirmDialog();

  function confirmDeleteAllData(): void {
    requestConfirmation({
      icon: 'trash-can',
      title: 'Delete all data?',
      message:
        'Every child, all stars and progress, your recordings and your settings will be deleted. This cannot be undone.',
      confirmLabel: 'Delete everything',
      onConfirm: deleteAllData,
    });
  }

  return (
    <ParentPage
      title="Settings"
      onBack={navigation.goBack}
      overlay={confirmDialog}>
      <Columns
        left={
          <>
            <Panel title="Sound">
              <SwitchRow
                label="Sound effects"
                description="Cheers and pops. Letters and words are always spoken."
                icon="volume-high"
                tone={TONES.orange}
                isOn={settings.sfxOn}
                onChange={sfxOn => updateSettings({sfxOn})}
              />
              <SwitchRow
                label="Music"
                description="A quiet tune between games."
                icon="music"
                tone={TONES.purple}
                isOn={settings.musicOn}
                onChange={musicOn => updateSettings({musicOn})}
              />
            </Panel>
            <ActionCard
              label="About"
              description="Privacy and credits"
              icon="information"
              tone={TONES.blue}
              onPress={() => navigation.navigate('About')}
            />
          </>
        }
        right={
          <Panel title="Your data" style={styles.dataPanel}>
            <InfoRow
              label="Kept on this device"
              description="Profiles, progress and recordings are never sent anywhere."
              icon="shield-check"
              tone={TONES.teal}
            />
            <InfoRow
              label="Start afresh"
              description="There is no backup, so deleted data cannot be brought back."
              icon="restart"
              tone={TONES.coral}
            />
            <Button
              label="Delete all data"
              icon="trash-can"
              tone={TONES.coral}
              onPress={confirmDeleteAllData}
            />
          </Panel>
        }
      />
      <AppBanner logoHeight={isTablet ? 150 : 80} />
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  dataPanel: {flexGrow: 1, justifyContent: 'space-between'},
});
