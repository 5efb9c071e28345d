import {createStyles, palettes, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  board: {
    minHeight: 58,
    flexDirection: 'row',
    borderRadius: 14,
    overflow: 'hidden',
    // The centre is dark in both themes, as on a broadcast.
    backgroundColor: palettes.dark.control,
  },
  compactBoard: {minHeight: 46},
  side: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  names: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  rightNames: {justifyContent: 'flex-end'},
  name: {maxWidth: '100%', lineHeight: 17},
  center: {
    minWidth: '27%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
  status: {fontSize: 21, lineHeight: 26},
  progress: {
    color: palettes.dark.textSecondary,
    fontSize: 10,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
}));
