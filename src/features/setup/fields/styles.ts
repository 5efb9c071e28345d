import {createStyles, MIN_TARGET_SIZE, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  trailing: {marginLeft: 'auto'},

  picker: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  holeTiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  holeTile: {
    // Six tiles to a line on every supported width.
    flexBasis: '14%',
    flexGrow: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
    borderRadius: radius.control,
  },
  selectedTile: {backgroundColor: colors.accent},

  side: {gap: spacing.sm, paddingLeft: spacing.md, borderLeftWidth: 3},
  A: {borderLeftColor: colors.sideA},
  B: {borderLeftColor: colors.sideB},
  playerFields: {gap: spacing.xs},
  playerRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  handicapColumn: {width: 84},

  betValue: {alignItems: 'flex-end'},
  strokesCard: {gap: spacing.sm},
}));
