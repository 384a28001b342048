import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../../contexts/ServicesContext';
import type {Report} from '../../../domain/report';
import {loadReport} from '../../../storage/loadReport';

type ReportState =
  {status: 'loading'} | {status: 'failed'} | {status: 'loaded'; report: Report};

export function useReport(childId: string): {
  state: ReportState;
  reloadReport: () => void;
} {
  const {database} = useServices();
  const [state, setState] = useState<ReportState>({status: 'loading'});

  const reloadReport = useCallback(() => {
    setState({status: 'loading'});
    loadReport(database, childId, Date.now()).then(
      report => setState({status: 'loaded', report}),
      () => setState({status: 'failed'}),
    );
  }, [database, childId]);

  useEffect(reloadReport, [reloadReport]);

  return {state, reloadReport};
}
