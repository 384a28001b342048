import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {formatCount} from '../../components/formatCount';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {ProgressBar} from '../../components/ProgressBar';
import {TONES} from '../../config/theme';
import {useTodayUsage} from '../../contexts/ScreenTimeContext';
import {getMinutesUsed} from '../../domain/allowance';
import type {Child} from '../../domain/types';

/** Today's minutes, with a bar when the child has a limit. */
export function UsageSummary({child}: {child: Child}): ReactElement {
  const usage = useTodayUsage(child.id);
  const variant = useScreenMetrics().isTablet ? 'body' : 'caption';
  const usedMin = getMinutesUsed(usage);

  if (child.dailyLimitMin === null) {
    return (
      <AppText variant={variant}>
        {formatCount(usedMin, 'minute')} today, no limit
      </AppText>
    );
  }
  const allowanceMin = child.dailyLimitMin + usage.bonusMin;
  return (
    <>
      <AppText variant={variant}>
        {usedMin} of {allowanceMin} minutes today
      </AppText>
      <ProgressBar
        fraction={usedMin / allowanceMin}
        tone={usedMin < allowanceMin ? TONES.teal : TONES.orange}
      />
    </>
  );
}
