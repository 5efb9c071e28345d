import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {roundActions} from './rounds/slice';

const initialState = {
  isNetworkConnected: true,
  /** Whether the latest request got an answer from the API. */
  isServerReachable: true,
  hasStorageFailed: false,
  hasUnreadableState: false,
  /** Whether the latest read of each archived round failed, by round id. */
  loadFailures: {} as Record<string, boolean>,
  viewerCounts: {} as Record<string, number>,
};

/** What the app knows of its surroundings. None of it is stored. */
export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
    },
    reachabilityChanged(state, {payload}: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    storageFailureChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasStorageFailed = payload;
    },
    loadFailureChanged(
      state,
      {payload}: PayloadAction<{roundId: string; hasFailed: boolean}>,
    ) {
      state.loadFailures[payload.roundId] = payload.hasFailed;
    },
    unreadableStateChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasUnreadableState = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(roundActions.snapshotReceived, (state, {payload}) => {
        state.viewerCounts[payload.id] = payload.viewerCount;
      })
      .addCase(roundActions.eventReceived, (state, {payload}) => {
        if (payload.event.type === 'viewers') {
          state.viewerCounts[payload.roundId] = payload.event.viewerCount;
        }
      }),
  selectors: {
    selectIsOffline: state =>
      !state.isNetworkConnected || !state.isServerReachable,
    selectHasStorageFailed: state => state.hasStorageFailed,
    selectHasUnreadableState: state => state.hasUnreadableState,
    selectViewerCount: (state, roundId: string) =>
      state.viewerCounts[roundId] ?? 0,
  },
});

export const statusActions = statusSlice.actions;
export const {
  selectIsOffline,
  selectHasStorageFailed,
  selectHasUnreadableState,
  selectViewerCount,
} = statusSlice.selectors;
