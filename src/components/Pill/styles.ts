import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  pill: {
    minWidth: 44,
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
}));
