import type {ReactElement} from 'react';
import {Logo} from '../../components/Logo';
import {useScreenMetrics} from '../../components/hooks/useScreenMetrics';
import {SystemPage} from './SystemPage';

export function LaunchScreen(): ReactElement {
  const {width, height} = useScreenMetrics();
  return (
    <SystemPage>
      <Logo height={Math.min(width, height) * 0.28} />
    </SystemPage>
  );
}
