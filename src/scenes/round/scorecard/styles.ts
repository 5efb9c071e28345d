import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  tab: {flex: 1},
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  compactCard: {paddingTop: 6},
  statuses: {paddingHorizontal: spacing.xs},
  age: {paddingTop: spacing.md},
}));
