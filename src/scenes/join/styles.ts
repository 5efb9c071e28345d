import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  card: {gap: spacing.lg, paddingTop: spacing.xl},
  options: {gap: spacing.sm},
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  selectedOption: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
  },
}));
