import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

const blockedAuthorSchema = z.object({authorId: z.string(), name: z.string()});

export const preferencesSchema = z.object({
  themeName: z.enum(['dark', 'sunlight']),
  displayName: z.string(),
  blockedAuthors: z.array(blockedAuthorSchema),
});

type BlockedAuthor = z.infer<typeof blockedAuthorSchema>;
type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  themeName: 'dark',
  displayName: '',
  blockedAuthors: [],
};

export function isAuthorBlocked(
  blockedAuthors: readonly BlockedAuthor[],
  post: {authorId: string},
): boolean {
  return blockedAuthors.some(({authorId}) => authorId === post.authorId);
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setThemeName(state, action: PayloadAction<Preferences['themeName']>) {
      state.themeName = action.payload;
    },
    setDisplayName(state, action: PayloadAction<string>) {
      state.displayName = action.payload.trim();
    },
    blockAuthor(state, {payload}: PayloadAction<BlockedAuthor>) {
      if (!isAuthorBlocked(state.blockedAuthors, payload)) {
        state.blockedAuthors.push(payload);
      }
    },
    unblockAuthor(state, {payload: authorId}: PayloadAction<string>) {
      state.blockedAuthors = state.blockedAuthors.filter(
        author => author.authorId !== authorId,
      );
    },
  },
  selectors: {
    selectThemeName: state => state.themeName,
    selectDisplayName: state => state.displayName,
    selectBlockedAuthors: state => state.blockedAuthors,
  },
});

export const {setThemeName, setDisplayName, blockAuthor, unblockAuthor} =
  preferencesSlice.actions;
export const {selectThemeName, selectDisplayName, selectBlockedAuthors} =
  preferencesSlice.selectors;
