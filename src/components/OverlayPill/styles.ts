import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  pill: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    // Opaque, because coloured text loses its contrast over a bright sky.
    backgroundColor: colors.control,
  },
}));
