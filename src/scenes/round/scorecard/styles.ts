import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  tab: {flex: 1},
  card: {gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10},
  compactCard: {paddingTop: 6},
  statuses: {paddingHorizontal: spacing.xs},
  age: {paddingTop: spacing.md},
}));
