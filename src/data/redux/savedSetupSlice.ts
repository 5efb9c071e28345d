import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {matchRulesShape} from './rounds/schema';

const savedCourseSchema = z.object({
  name: z.string(),
  holes: matchRulesShape.holes,
});

const savedPlayerSchema = z.object({
  name: z.string(),
  handicapIndex: z.number(),
});

/** Both lists are ordered from the most recently used. */
export const savedSetupSchema = z.object({
  courses: z.array(savedCourseSchema),
  players: z.array(savedPlayerSchema),
});

export type SavedCourse = z.infer<typeof savedCourseSchema>;
export type SavedPlayer = z.infer<typeof savedPlayerSchema>;

const initialState: z.infer<typeof savedSetupSchema> = {
  courses: [],
  players: [],
};

function excludeNames<Item extends {name: string}>(
  items: Item[],
  names: string[],
): Item[] {
  const excludedNames = new Set(names.map(name => name.toLowerCase()));
  return items.filter(item => !excludedNames.has(item.name.toLowerCase()));
}

export const savedSetupSlice = createSlice({
  name: 'savedSetup',
  initialState,
  reducers: {
    saveCourse(state, {payload: course}: PayloadAction<SavedCourse>) {
      state.courses = [course, ...excludeNames(state.courses, [course.name])];
    },
    savePlayers(state, {payload: players}: PayloadAction<SavedPlayer[]>) {
      const names = players.map(player => player.name);
      state.players = [...players, ...excludeNames(state.players, names)];
    },
    removeSavedCourse(state, {payload: name}: PayloadAction<string>) {
      state.courses = excludeNames(state.courses, [name]);
    },
    removeSavedPlayer(state, {payload: name}: PayloadAction<string>) {
      state.players = excludeNames(state.players, [name]);
    },
  },
  selectors: {
    selectSavedCourses: state => state.courses,
    selectSavedPlayers: state => state.players,
  },
});

export const {saveCourse, savePlayers, removeSavedCourse, removeSavedPlayer} =
  savedSetupSlice.actions;
export const {selectSavedCourses, selectSavedPlayers} =
  savedSetupSlice.selectors;
