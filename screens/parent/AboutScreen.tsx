import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Panel} from '../../components/Panel';
import {ParentPage} from '../../components/ParentPage';
import {TONES} from '../../config/theme';
import type {ScreenProps} from '../routes';
import {AppBanner} from './AppBanner';
import {Columns} from './Columns';
import {InfoRow, type InfoRowProps} from './InfoRow';

const PRIVACY_ROWS: readonly InfoRowProps[] = [
  {
    icon: 'shield-check',
    tone: TONES.teal,
    label: 'No personal data is collected',
    description:
      'There are no accounts, ads, purchases or analytics. The app never uses the internet.',
  },
  {
    icon: 'cellphone-lock',
    tone: TONES.blue,
    label: 'Your data stays here',
    description:
      'Names, progress and recordings are kept only on this device, and are left out of backups.',
  },
  {
    icon: 'microphone',
    tone: TONES.orange,
    label: 'You control the microphone',
    description: 'It is on only while a grown-up records a letter or a word.',
  },
  {
    icon: 'trash-can',
    tone: TONES.coral,
    label: 'Delete at any time',
    description:
      'Delete one child from their profile, or everything in Settings.',
  },
];

const CREDIT_ROWS: readonly InfoRowProps[] = [
  {
    icon: 'book-open-variant',
    tone: TONES.green,
    label: 'Words',
    description:
      "Checked against the Dhivehi Academy's Radheef, Google's GATITOS (CC BY 4.0) and other dictionaries. Not yet reviewed by a native speaker.",
  },
  {
    icon: 'account-voice',
    tone: TONES.purple,
    label: 'Voices and music',
    description:
      "Festival's Telugu NSK voice by IIT Madras (GPL 2 or later), CMU ARCTIC SLT (CMU and BSD licences) and Frank Wen's FluidR3 (MIT).",
  },
  {
    icon: 'palette',
    tone: TONES.pink,
    label: 'Pictures',
    description:
      'Noto Emoji by Google and Material Design Icons by Pictogrammers (Apache 2.0), with our own drawings.',
  },
  {
    icon: 'format-font',
    tone: TONES.yellow,
    label: 'Fonts',
    description:
      'Noto Sans Thaana, Baloo 2 and Quicksand (SIL Open Font License 1.1).',
  },
  {
    icon: 'code-tags',
    tone: TONES.blue,
    label: 'Software',
    description: 'React Native, Expo and other libraries (MIT).',
  },
];

function renderSection(
  title: string,
  rows: readonly InfoRowProps[],
): ReactElement {
  return (
    <Panel title={title} style={styles.section}>
      {rows.map(row => (
        <InfoRow key={row.label} {...row} />
      ))}
    </Panel>
  );
}

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  return (
    <ParentPage title="About" onBack={navigation.goBack}>
      <Columns
        left={
          <>
            <AppBanner logoHeight={72} />
            {renderSection('Privacy', PRIVACY_ROWS)}
          </>
        }
        right={renderSection('Credits', CREDIT_ROWS)}
      />
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  section: {flexGrow: 1},
});
