import {createStyles, spacing} from 'theme';

const BAR_RADIUS = 4;

export const useStyles = createStyles(({colors}) => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titles: {flex: 1},
  chart: {flexDirection: 'row', gap: 2},
  column: {flex: 1, gap: 2},
  above: {justifyContent: 'flex-end'},
  barA: {
    borderTopWidth: 2,
    borderRadius: BAR_RADIUS / 2,
    borderColor: colors.sideAText,
    backgroundColor: colors.sideATint,
  },
  barB: {
    borderBottomWidth: 2,
    borderRadius: BAR_RADIUS / 2,
    borderColor: colors.sideBText,
    backgroundColor: colors.sideBTint,
  },
  hole: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.control,
  },
  A: {backgroundColor: colors.sideA},
  B: {backgroundColor: colors.sideB},
  halved: {backgroundColor: colors.neutralFill},
  holeNumber: {fontSize: 9.5},
}));
