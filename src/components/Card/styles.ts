import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  highlighted: {borderColor: colors.accentBorder},
}));
