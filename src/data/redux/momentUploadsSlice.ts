import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {roundActions} from './rounds/slice';

const momentUploadSchema = z.object({
  /** The Moment's id. It also names the clip's files on the phone. */
  id: z.string(),
  roundId: z.string(),
  hole: z.number().nullable(),
  caption: z.string(),
  /** `processing`: the server has the clip. `refused`: it waits for the user. */
  stage: z.enum(['queued', 'processing', 'refused']),
  refusalCode: z.string().nullable(),
});

export const momentUploadsSchema = z.object({
  uploads: z.array(momentUploadSchema),
});

export type MomentUpload = z.infer<typeof momentUploadSchema>;
type State = z.infer<typeof momentUploadsSchema>;

const initialState: State = {uploads: []};

function setStage(
  state: State,
  id: string,
  stage: MomentUpload['stage'],
  refusalCode: string | null = null,
) {
  const upload = state.uploads.find(candidate => candidate.id === id);
  if (upload) {
    Object.assign(upload, {stage, refusalCode});
  }
}

/** The clips that the server has yet to publish, oldest first. */
export const momentUploadsSlice = createSlice({
  name: 'momentUploads',
  initialState,
  reducers: {
    uploadAdded(
      state,
      {payload}: PayloadAction<Omit<MomentUpload, 'stage' | 'refusalCode'>>,
    ) {
      state.uploads.push({...payload, stage: 'queued', refusalCode: null});
    },
    uploadRequeued(state, {payload: id}: PayloadAction<string>) {
      setStage(state, id, 'queued');
    },
    uploadAccepted(state, {payload: id}: PayloadAction<string>) {
      setStage(state, id, 'processing');
    },
    uploadRefused(state, {payload}: PayloadAction<{id: string; code: string}>) {
      setStage(state, payload.id, 'refused', payload.code);
    },
    /** The round was shared again under `newRoundId`, where its clips are sent instead. */
    uploadsMoved(
      state,
      {payload}: PayloadAction<{roundId: string; newRoundId: string}>,
    ) {
      for (const upload of state.uploads) {
        if (upload.roundId === payload.roundId) {
          upload.roundId = payload.newRoundId;
          setStage(state, upload.id, 'queued');
        }
      }
    },
    uploadRemoved(state, {payload: id}: PayloadAction<string>) {
      state.uploads = state.uploads.filter(upload => upload.id !== id);
    },
  },
  extraReducers: builder =>
    builder.addCase(roundActions.roundRemoved, (state, {payload}) => {
      state.uploads = state.uploads.filter(
        upload => upload.roundId !== payload.roundId,
      );
    }),
  selectors: {selectMomentUploads: state => state.uploads},
});

export const momentUploadActions = momentUploadsSlice.actions;
export const {selectMomentUploads} = momentUploadsSlice.selectors;
