import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  banners: {gap: 6, paddingHorizontal: spacing.md},
  // The image has its own margin and background, so it cancels the list's padding.
  imageFrame: {margin: -spacing.md},
  image: {gap: 10, padding: spacing.md, backgroundColor: colors.background},
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  listTitle: {marginTop: spacing.xs, marginLeft: spacing.xs},
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1},
}));
