import {createAction, type Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
  persistReducer,
} from 'redux-persist';
import type {z} from 'zod';

import type {BufferedStorage} from './storage';

const KEY_PREFIX = 'persist:';

/** Returns every slice to its initial state. */
export const dataErased = createAction('dataErased');

export interface PersistenceContext {
  storage: BufferedStorage;
  onUnreadable(error: unknown): void;
}

interface PersistedSlice<State> {
  slice: {name: string; reducer: Reducer<State>};
  /** Checks the stored state after any migration. */
  schema: z.ZodType<State>;
  /** Raise it, and add a migration to it, when `schema` changes. */
  version: number;
  migrations?: MigrationManifest;
  transforms?: PersistConfig<State>['transforms'];
  /** Delays each write. `flushState` still writes at once. */
  throttleMs?: number;
}

/**
 * Runs `read`. If the value at `key` proves unreadable, it is copied to a key
 * of its own, so that a later write cannot destroy it.
 */
async function readOrSetAside<Value>(
  key: string,
  read: () => Promise<Value>,
  {storage, onUnreadable}: PersistenceContext,
): Promise<Value | undefined> {
  try {
    return await read();
  } catch (error) {
    if (!(await copyValue(storage, key, `unreadable:${key}:${Date.now()}`))) {
      storage.protectKey(key);
    }
    onUnreadable(error);
    return undefined;
  }
}

/**
 * Parses the JSON at `key`, which is null when absent. Resolves to undefined if
 * it cannot be parsed, and rejects if the storage read fails.
 */
export async function readStoredJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
  context: PersistenceContext,
): Promise<Value | undefined> {
  const json = (await context.storage.getItem(key)) ?? 'null';
  return readOrSetAside(
    key,
    async () => schema.parse(JSON.parse(json)),
    context,
  );
}

async function copyValue(
  storage: BufferedStorage,
  sourceKey: string,
  targetKey: string,
): Promise<boolean> {
  const value = await storage.getItem(sourceKey).catch(() => undefined);
  if (value === undefined) {
    return false;
  }
  if (value !== null) {
    await storage.setItem(targetKey, value);
  }
  return storage.flush();
}

/** Stores a slice under a key of its own, so a write costs only its own slice. */
export function persistSlice<State extends object>(
  context: PersistenceContext,
  {
    slice,
    schema,
    version,
    migrations = {},
    transforms,
    throttleMs,
  }: PersistedSlice<State>,
): Reducer<State> {
  const config: PersistConfig<State> = {
    key: slice.name,
    storage: context.storage,
    version,
    transforms,
    throttle: throttleMs,
    // On a timeout, redux-persist would overwrite the state it failed to read.
    timeout: 0,
  };

  async function readState(): Promise<PersistedState> {
    const stored = (await getStoredState(config)) as PersistedState;
    if (!stored) {
      return undefined;
    }
    const storedVersion = stored._persist.version;
    if (storedVersion > version) {
      throw new Error(
        `Stored ${slice.name} has version ${storedVersion}, above ${version}`,
      );
    }
    const migrated = await createMigrate(migrations)(stored, version);
    return {...schema.parse(migrated), _persist: stored._persist};
  }

  const reducer = persistReducer<State>(
    {
      ...config,
      getStoredState: () =>
        readOrSetAside(KEY_PREFIX + slice.name, readState, context),
    },
    (state, action) =>
      slice.reducer(dataErased.match(action) ? undefined : state, action),
  );
  // The `_persist` marker is redux-persist's own; no other code reads it.
  return reducer as unknown as Reducer<State>;
}
