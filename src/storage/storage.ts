import { createContext, use } from 'react';
import {
  dailyUsageSchema,
  DEFAULT_SETTINGS,
  entitlementSchema,
  settingsSchema,
  type DailyUsage,
  type Entitlement,
  type Settings,
} from '@/domain/model';
import type { Services } from '@/services/services';
import { BatchStore } from './batchStore';
import { clearWorkingCaches } from './cacheDirectories';
import { ExtractionStore } from './extractionStore';
import { OriginalStore } from './originalStore';
import { StoredValue } from './storedValue';

export interface Storage {
  extractions: ExtractionStore;
  originals: OriginalStore;
  batch: BatchStore;
  settings: StoredValue<Settings>;
  usage: StoredValue<DailyUsage | null>;
  entitlement: StoredValue<Entitlement | null>;
}

type StorageServices = Pick<Services, 'clock' | 'fileSystem' | 'keyValueStore'>;

/** Loads the stored data, and removes the temporary files of the previous run. */
export async function openStorage({ clock, fileSystem, keyValueStore }: StorageServices): Promise<Storage> {
  const originals = new OriginalStore(fileSystem);
  const extractions = new ExtractionStore(fileSystem, originals, clock);
  const settings = new StoredValue(keyValueStore, 'settings', settingsSchema, DEFAULT_SETTINGS);
  const usage = new StoredValue(keyValueStore, 'dailyUsage', dailyUsageSchema.nullable(), null);
  const entitlement = new StoredValue(keyValueStore, 'entitlement', entitlementSchema.nullable(), null);
  await Promise.all([extractions.load(), settings.load(), usage.load(), entitlement.load()]);

  const { summaries, damagedIds } = extractions.list.getState();
  const extractionIds = new Set([...summaries.map((summary) => summary.id), ...damagedIds]);
  // A failed clean-up must not keep the app from opening. The next launch repeats it.
  await Promise.allSettled([clearWorkingCaches(fileSystem), originals.removeOrphans(extractionIds)]);
  return { extractions, originals, batch: new BatchStore(fileSystem), settings, usage, entitlement };
}

export const StorageContext = createContext<Storage | null>(null);

export function useStorage(): Storage {
  const storage = use(StorageContext);
  if (!storage) throw new Error('useStorage requires a StorageContext provider');
  return storage;
}
