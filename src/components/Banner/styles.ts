import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
}));
