import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {roundActions} from './slice';
import {type RoundSummary, roundSummarySchema} from './summary';

export const archiveSchema = z.object({
  summaries: z.record(z.string(), roundSummarySchema),
});

const initialState: z.infer<typeof archiveSchema> = {summaries: {}};

/** The index of the rounds that are stored under keys of their own. */
export const archiveSlice = createSlice({
  name: 'archive',
  initialState,
  reducers: {
    roundArchived(state, {payload: summary}: PayloadAction<RoundSummary>) {
      state.summaries[summary.id] = summary;
    },
  },
  extraReducers: builder =>
    builder.addCase(roundActions.roundRemoved, (state, {payload}) => {
      delete state.summaries[payload.roundId];
    }),
});

export const {roundArchived} = archiveSlice.actions;
