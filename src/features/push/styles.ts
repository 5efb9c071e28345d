import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.control,
    borderColor: colors.controlStrong,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  texts: {flex: 1},
}));
