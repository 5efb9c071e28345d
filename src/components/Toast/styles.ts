import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.control,
    borderColor: colors.controlStrong,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: {flex: 1},
}));
