import {boolean, number, object, string, type InferType} from 'yup';
import {MAX_WRONG_ANSWERS} from '../domain/gate';
import type {KeyValueStore} from '../services/types';

const SETTINGS_KEY = 'settings';

const settingsSchema = object({
  sfxOn: boolean().default(true),
  musicOn: boolean().default(true),
  gateWrongCount: number()
    .integer()
    .min(0)
    .lessThan(MAX_WRONG_ANSWERS)
    .default(0),
  gateLockedUntil: string()
    .nullable()
    .default(null)
    .test(value => value === null || !Number.isNaN(Date.parse(value))),
}).json();

export type Settings = InferType<typeof settingsSchema>;

/** Resolves with the defaults when the stored value is missing, unreadable or invalid. */
export async function loadSettings(
  keyValueStore: KeyValueStore,
): Promise<Settings> {
  try {
    const json = await keyValueStore.getItem(SETTINGS_KEY);
    return settingsSchema.validateSync(json, {stripUnknown: true});
  } catch {
    return settingsSchema.getDefault();
  }
}

export function saveSettings(
  keyValueStore: KeyValueStore,
  settings: Settings,
): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export function deleteSettings(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.removeItem(SETTINGS_KEY);
}
