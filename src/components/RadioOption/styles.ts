import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  group: {gap: spacing.sm},
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderColor: colors.controlStrong,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  selected: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentBorder,
  },
  disabled: {borderStyle: 'dashed'},
}));
