import type {ReactElement} from 'react';
import {AppText} from '../../../components/AppText';
import {formatCount} from '../../../components/formatCount';
import {useScreenMetrics} from '../../../components/hooks/useScreenMetrics';
import {ProgressBar} from '../../../components/ProgressBar';
import {TONES} from '../../../config/theme';
import {LOCKOUT_MS} from '../../../domain/gate';

export const LOCKOUT_TITLE = 'Locked for a moment';

export function LockoutNotice({
  remainingSec,
}: {
  remainingSec: number;
}): ReactElement {
  const {isTablet} = useScreenMetrics();
  return (
    <>
      <AppText variant="title" size={isTablet ? 38 : 24} align="center">
        {LOCKOUT_TITLE}
      </AppText>
      <AppText
        variant="label"
        size={isTablet ? 22 : 18}
        color={TONES.orange.text}
        align="center">
        Try again in {formatCount(remainingSec, 'second')}.
      </AppText>
      <ProgressBar
        fraction={(remainingSec * 1000) / LOCKOUT_MS}
        tone={TONES.orange}
      />
    </>
  );
}
