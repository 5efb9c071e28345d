import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  card: {gap: 10, paddingBottom: 10},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  name: {flexShrink: 1},
  amount: {marginLeft: 'auto'},
}));
