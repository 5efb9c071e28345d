import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  texts: {flex: 1},
}));
