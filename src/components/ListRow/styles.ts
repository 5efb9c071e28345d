import {createStyles, MIN_TARGET_SIZE, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
}));
