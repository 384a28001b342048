import {getLocalDate} from '../domain/dates';
import type {Child, DailyUsage, Recording} from '../domain/types';
import type {AppServices} from '../services/types';
import {listChildren} from './childRepository';
import {openDatabase} from './openDatabase';
import {listRecordings} from './recordingRepository';
import {loadSettings, type Settings} from './settingsStore';
import {listUsageOnDate} from './usageRepository';

export interface StoredData {
  settings: Settings;
  children: Child[];
  recordings: Recording[];
  todayUsage: DailyUsage[];
}

/** Opens the database and reads what the first screen needs. */
export async function loadStoredData({
  database,
  keyValueStore,
}: AppServices): Promise<StoredData> {
  await openDatabase(database);
  const [settings, children, recordings, todayUsage] = await Promise.all([
    loadSettings(keyValueStore),
    listChildren(database),
    listRecordings(database),
    listUsageOnDate(database, getLocalDate()),
  ]);
  return {settings, children, recordings, todayUsage};
}
