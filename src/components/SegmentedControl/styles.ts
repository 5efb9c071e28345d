import {createStyles, MIN_TARGET_SIZE, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    backgroundColor: colors.control,
    borderRadius: radius.control + 2,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  selected: {backgroundColor: colors.accent},
}));
