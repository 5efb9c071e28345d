import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  banners: {gap: 6, paddingHorizontal: spacing.md},
  duelSwitch: {paddingHorizontal: spacing.md, paddingTop: spacing.xs},
  listTitle: {marginTop: spacing.xs, marginLeft: spacing.xs},
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flexGrow: 1, flexShrink: 1},
}));
