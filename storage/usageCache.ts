import {noop} from 'es-toolkit/function';
import {round} from 'es-toolkit/math';
import {splitAtMidnight, type UsageTotals} from '../domain/allowance';
import {getLocalDate} from '../domain/dates';
import type {DailyUsage} from '../domain/types';
import type {Database} from '../services/types';
import {listUsageOnDate, saveUsage} from './usageRepository';

const NO_USAGE: UsageTotals = {usedSec: 0, bonusMin: 0};

interface CacheEntry {
  /** usedSec has millisecond precision here, and is rounded when saved. */
  usage: DailyUsage;
  isSaved: boolean;
}

function getCacheKey(childId: string, date: string): string {
  return `${childId}/${date}`;
}

/**
 * A write-back cache of DailyUsage rows. The time limit reads from it, so the
 * limit holds when writes fail.
 */
export class UsageCache {
  private readonly database: Database;
  private readonly entries = new Map<string, CacheEntry>();
  private readonly listeners = new Set<() => void>();
  private today = getLocalDate();
  private savedUsageLoad = Promise.resolve();

  constructor(database: Database, savedUsage: readonly DailyUsage[]) {
    this.database = database;
    this.mergeSavedUsage(savedUsage);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** The result keeps its identity until it changes. */
  getTodayUsage(childId: string): UsageTotals {
    return this.getUsage(childId, this.today);
  }

  refreshDate(): void {
    const date = getLocalDate();
    if (date === this.today) {
      return;
    }
    this.today = date;
    this.notifyListeners();
    // A clock or time zone change can return to a date that has saved rows.
    this.savedUsageLoad = listUsageOnDate(this.database, date).then(
      savedUsage => this.mergeSavedUsage(savedUsage),
      noop,
    );
  }

  /** Adds an interval of elapsedMs that ends now. */
  addUsedTime(childId: string, elapsedMs: number): void {
    for (const {date, durationMs} of splitAtMidnight(Date.now(), elapsedMs)) {
      const usedSec = this.getUsage(childId, date).usedSec + durationMs / 1000;
      this.updateUsage(childId, date, {usedSec: round(usedSec, 3)});
    }
    this.refreshDate();
    this.notifyListeners();
  }

  setTodayBonus(childId: string, bonusMin: number): void {
    this.updateUsage(childId, this.today, {bonusMin});
    this.notifyListeners();
  }

  /** Writes the unsaved rows of childId. After a rejection, the next call retries. */
  async flush(childId: string): Promise<void> {
    // An entry that is not merged yet would overwrite its saved row.
    await this.savedUsageLoad;
    const unsavedEntries = [...this.entries.values()].filter(
      entry => !entry.isSaved && entry.usage.childId === childId,
    );
    await Promise.all(
      unsavedEntries.map(async entry => {
        const usedSec = Math.round(entry.usage.usedSec);
        await saveUsage(this.database, {...entry.usage, usedSec});
        entry.isSaved = true;
      }),
    );
  }

  private mergeSavedUsage(savedUsage: readonly DailyUsage[]): void {
    for (const usage of savedUsage) {
      const key = getCacheKey(usage.childId, usage.date);
      const entry = this.entries.get(key);
      if (!entry || Math.round(entry.usage.usedSec) < usage.usedSec) {
        this.entries.set(key, {usage, isSaved: true});
      }
    }
    this.notifyListeners();
  }

  private getUsage(childId: string, date: string): UsageTotals {
    return this.entries.get(getCacheKey(childId, date))?.usage ?? NO_USAGE;
  }

  private updateUsage(
    childId: string,
    date: string,
    changes: Partial<UsageTotals>,
  ): void {
    const usage = {...this.getUsage(childId, date), ...changes, childId, date};
    this.entries.set(getCacheKey(childId, date), {usage, isSaved: false});
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
