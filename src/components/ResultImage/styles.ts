import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  // The image has a margin and a background of its own, in its parent's padding.
  frame: {margin: -spacing.md},
  image: {gap: 10, padding: spacing.md, backgroundColor: colors.background},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
}));
