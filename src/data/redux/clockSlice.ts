import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

const TOLERANCE_MS = 100;

export const clockSchema = z.object({
  /** The server's clock minus the phone's. */
  offsetMs: z.number(),
});

/** One response's server time, with the phone's clock on either side of it. */
export interface ClockSample {
  sentAtMs: number;
  serverTimeMs: number;
  receivedAtMs: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {offsetMs: 0},
  reducers: {
    /**
     * A sample bounds the offset on both sides. An offset within the bounds
     * stands, so a slow response never replaces a more exact measurement.
     */
    serverTimeSampled(state, {payload}: PayloadAction<ClockSample>) {
      const minOffsetMs = payload.serverTimeMs - payload.receivedAtMs;
      const maxOffsetMs = payload.serverTimeMs - payload.sentAtMs;
      if (
        state.offsetMs < minOffsetMs - TOLERANCE_MS ||
        state.offsetMs > maxOffsetMs + TOLERANCE_MS
      ) {
        state.offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
      }
    },
  },
  selectors: {
    selectServerTimeMs: (state, phoneTimeMs: number) =>
      phoneTimeMs + state.offsetMs,
  },
});

export const {serverTimeSampled} = clockSlice.actions;
export const {selectServerTimeMs} = clockSlice.selectors;
