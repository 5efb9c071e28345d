import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  titles: {flex: 1},
}));
