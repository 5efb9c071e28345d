import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  top: {gap: 6, paddingHorizontal: spacing.md},
  share: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  code: {fontSize: 13, letterSpacing: 0.8},
  menuButton: {marginLeft: -spacing.xs, marginRight: -spacing.md},
  dock: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
  },
}));
