import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pair: {flexDirection: 'row', alignItems: 'center', gap: 6},
  stack: {flex: 1, alignItems: 'center', gap: spacing.xs},
}));
