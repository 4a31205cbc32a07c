import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDatabase, type Database } from '@/data/database';
import { createMediaStore, type MediaStore } from '@/data/mediaStore';
import { migrateDatabase } from '@/data/migrate';
import { createTaskQueue, type TaskQueue } from '@/domain/async';
import type { Services } from '@/services/Services';

import { createLocationTracker, type LocationTracker } from './location/locationTracker';
import { readPreferences, type Preferences } from './preferences';

/** Why kept captures are not in the photo library. */
export type LibraryProblem = 'no_access' | 'copy_failed' | null;

/** The first parameter of every use case. There is one for each launch. */
export interface AppContext {
  services: Services;
  database: Database;
  mediaStore: MediaStore;
  preferences: StoreApi<Preferences>;
  locationTracker: LocationTracker;
  /** Holds the stills that are in memory and not yet saved. */
  saveQueue: TaskQueue;
  /** Serializes changes to the photo library. */
  libraryQueue: TaskQueue;
  libraryProblem: StoreApi<LibraryProblem>;
  /** Serializes video exports: a phone has few hardware encoders. */
  videoQueue: TaskQueue;
  failedRecordingIds: StoreApi<string[]>;
}

/** Opens and migrates the database. A failure changes and erases nothing. */
export async function createAppContext(services: Services): Promise<AppContext> {
  const connection = await services.openDatabase();
  try {
    await migrateDatabase(connection);
    const database = createDatabase(connection);
    const preferences = await readPreferences(database);
    return {
      services,
      database,
      mediaStore: createMediaStore(services.fileStorage, database, services.system.createUuid),
      preferences: createStore(() => preferences),
      locationTracker: createLocationTracker(services.location),
      saveQueue: createTaskQueue(),
      libraryQueue: createTaskQueue(),
      libraryProblem: createStore<LibraryProblem>(() => null),
      videoQueue: createTaskQueue(),
      failedRecordingIds: createStore<string[]>(() => []),
    };
  } catch (error) {
    await Promise.allSettled([connection.closeAsync()]);
    throw error;
  }
}
