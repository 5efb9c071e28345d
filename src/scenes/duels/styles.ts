import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  list: {gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    backgroundColor: colors.control,
    borderRadius: radius.control,
  },
  codeText: {letterSpacing: 3},
}));
