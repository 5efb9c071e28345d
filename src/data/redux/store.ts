import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {QueryClient} from '@tanstack/react-query';

import type {Api} from 'data/api/client';
import {duelsSlice} from 'data/duels/slice';

import {chatSchema, chatSlice, trimThreads} from './chat/slice';
import {clockSchema, clockSlice} from './clockSlice';
import {entitlementSchema, entitlementSlice} from './entitlementSlice';
import {momentUploadsSchema, momentUploadsSlice} from './momentUploadsSlice';
import {type PersistenceContext, persistSlice} from './persistence';
import {preferencesSchema, preferencesSlice} from './preferencesSlice';
import {archiveSchema, archiveSlice} from './rounds/archiveSlice';
import {omitDerivedFields, roundsSchema, roundsSlice} from './rounds/slice';
import {savedSetupSchema, savedSetupSlice} from './savedSetupSlice';
import {statusSlice} from './statusSlice';

const ARCHIVE_THROTTLE_MS = 500;

/** The third argument of every thunk. */
export interface ThunkContext extends PersistenceContext {
  api: Api;
  queryClient: QueryClient;
  /** The phone's clock, uncorrected. */
  getTimeMs(): number;
  /** Writes every changed slice now, in one transaction, and resolves to whether it is on disk. */
  flushState(): Promise<boolean>;
  reportError(error: unknown): void;
}

function createRootReducer(context: PersistenceContext) {
  return combineReducers({
    archive: persistSlice(context, {
      slice: archiveSlice,
      schema: archiveSchema,
      version: 1,
      // redux-persist rewrites a slice on reading it, which would delay the first paint.
      throttleMs: ARCHIVE_THROTTLE_MS,
    }),
    chat: persistSlice(context, {
      slice: chatSlice,
      schema: chatSchema,
      version: 1,
      transforms: [trimThreads],
    }),
    clock: persistSlice(context, {
      slice: clockSlice,
      schema: clockSchema,
      version: 1,
    }),
    duels: duelsSlice.reducer,
    entitlement: persistSlice(context, {
      slice: entitlementSlice,
      schema: entitlementSchema,
      version: 1,
    }),
    momentUploads: persistSlice(context, {
      slice: momentUploadsSlice,
      schema: momentUploadsSchema,
      version: 1,
    }),
    preferences: persistSlice(context, {
      slice: preferencesSlice,
      schema: preferencesSchema,
      version: 1,
    }),
    rounds: persistSlice(context, {
      slice: roundsSlice,
      schema: roundsSchema,
      version: 1,
      transforms: [omitDerivedFields],
    }),
    savedSetup: persistSlice(context, {
      slice: savedSetupSlice,
      schema: savedSetupSchema,
      version: 1,
    }),
    status: statusSlice.reducer,
  });
}

export function createStore(context: ThunkContext) {
  return configureStore({
    reducer: createRootReducer(context),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // These debug checks walk every past round on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
