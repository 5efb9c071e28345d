import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  page: {flexGrow: 1, gap: spacing.md, padding: spacing.md},
  actions: {paddingTop: spacing.md},
  cardToggle: {marginVertical: -spacing.sm},

  group: {gap: 6},
  groupTitle: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  track: {
    height: 6,
    flexDirection: 'row',
    backgroundColor: colors.control,
    borderRadius: radius.pill,
  },
  progressA: {backgroundColor: colors.sideA, borderRadius: radius.pill},
  progressB: {backgroundColor: colors.sideB, borderRadius: radius.pill},
}));
