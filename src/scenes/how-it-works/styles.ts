import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  row: {flexDirection: 'row', gap: spacing.sm},
  hero: {paddingTop: spacing.xl},
  betTile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    backgroundColor: colors.control,
    borderRadius: radius.control,
  },

  score: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
    borderRadius: radius.control,
  },
  strokeDot: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 6,
    height: 6,
    backgroundColor: colors.gold,
    borderRadius: radius.pill,
  },

  legendRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  legendPill: {minWidth: 84},
  modeIcon: {width: 36, alignItems: 'center'},

  timeline: {gap: 6},
  timelineHoles: {flexDirection: 'row', gap: 3},
  timelineHole: {flex: 1, gap: 2},
  outcome: {
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  A: {backgroundColor: colors.sideA},
  B: {backgroundColor: colors.sideB},
  halved: {backgroundColor: colors.neutralFill},
  betBar: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    backgroundColor: colors.control,
    borderRadius: radius.control,
  },
  pressBar: {backgroundColor: colors.goldTint},

  payout: {minWidth: 56},
  payment: {
    padding: spacing.md,
    backgroundColor: colors.goldTint,
    borderRadius: radius.control,
  },
}));
