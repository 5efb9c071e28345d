import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
