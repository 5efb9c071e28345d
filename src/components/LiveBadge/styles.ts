import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  badge: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  large: {minHeight: 28, gap: 6, paddingHorizontal: 10},
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
  label: {fontVariant: ['tabular-nums']},
}));
