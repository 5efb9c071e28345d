import {createStyles, MIN_TARGET_SIZE, radius, spacing} from 'theme';

const TAB_PADDING = 9;

export const useStyles = createStyles(({colors}) => ({
  bar: {borderBottomWidth: 1, borderColor: colors.border},
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg - TAB_PADDING,
  },
  tab: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: TAB_PADDING,
  },
  indicator: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.accent,
  },
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
