import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // Under large text, a status wraps below its name.
  pair: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
  stack: {flex: 1, alignItems: 'center', gap: spacing.xs},
}));
