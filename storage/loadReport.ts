import {listRecentDates} from '../domain/dates';
import {createReport, REPORT_DAY_COUNT, type Report} from '../domain/report';
import type {Database} from '../services/types';
import {loadChildProgress} from './loadChildProgress';
import {listRecentResults} from './roundResultRepository';
import {listChildUsageSince} from './usageRepository';

const RECENT_RESULT_COUNT = 12;

export async function loadReport(
  database: Database,
  childId: string,
  nowMs: number,
): Promise<Report> {
  const [firstDate] = listRecentDates(REPORT_DAY_COUNT, nowMs);
  const [progress, usage, recentResults] = await Promise.all([
    loadChildProgress(database, childId),
    listChildUsageSince(database, childId, firstDate),
    listRecentResults(database, childId, RECENT_RESULT_COUNT),
  ]);
  return createReport({progress, usage, recentResults}, nowMs);
}
