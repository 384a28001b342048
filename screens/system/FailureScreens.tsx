import type {ReactElement, ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {PhraseButton} from '../../components/PhraseButton';
import {Picture} from '../../components/Picture';
import {RADII, SPACING, TONES} from '../../config/theme';
import {SystemPage} from './SystemPage';

interface FailurePageProps {
  imageId: string;
  title: string;
  message: string;
  children: ReactNode;
}

function FailurePage({
  imageId,
  title,
  message,
  children,
}: FailurePageProps): ReactElement {
  const {height} = useScreenMetrics();
  return (
    <SystemPage>
      <Card radius={RADII.xl} style={styles.card} faceStyle={styles.face}>
        <Picture imageId={imageId} size={height * 0.19} />
        <AppText
          allowFontScaling
          role="heading"
          variant="title"
          size={25}
          align="center">
          {title}
        </AppText>
        <AppText allowFontScaling align="center">
          {message}
        </AppText>
        {children}
      </Card>
    </SystemPage>
  );
}

export function StartupFailureScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  return (
    <FailurePage
      imageId="word-anchor"
      title="We can't set sail yet"
      message="Akuru Dhoni could not open its saved progress. Nothing has been erased. Check that this device has free space and that the app is up to date.">
      <Button
        label="Retry"
        icon="refresh"
        style={styles.retry}
        onPress={onRetry}
      />
    </FailurePage>
  );
}

export function RenderFailureScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <FailurePage
      imageId="word-turtle"
      title="Oops, a big wave!"
      message="Something went wrong. Your stars are safe.">
      <PhraseButton
        phraseId="home"
        icon="home"
        tone={TONES.blue}
        width={140}
        onPress={resetErrorBoundary}
      />
    </FailurePage>
  );
}

const styles = StyleSheet.create({
  card: {width: '100%', maxWidth: 520},
  face: {gap: SPACING.md, padding: SPACING.xl},
  retry: {alignSelf: 'stretch'},
});
