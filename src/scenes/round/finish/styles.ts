import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  options: {gap: spacing.sm},
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosenOption: {
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  dockContent: {gap: spacing.md, paddingTop: spacing.md},
}));
