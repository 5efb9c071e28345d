import {createStyles, MIN_TARGET_SIZE, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  chip: {
    maxWidth: 240,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderColor: colors.controlStrong,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  selected: {backgroundColor: colors.goldTint, borderColor: colors.goldTint},
  label: {flexShrink: 1},
  row: {flexGrow: 0, marginHorizontal: -spacing.lg},
  rowContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
