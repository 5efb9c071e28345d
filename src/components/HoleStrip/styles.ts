import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  strip: {alignSelf: 'stretch', flexDirection: 'row', gap: 3},
  hole: {flex: 1, height: 8, borderRadius: 3, backgroundColor: colors.control},
  turn: {marginLeft: spacing.xs + 2},
  A: {backgroundColor: colors.sideA},
  B: {backgroundColor: colors.sideB},
  halved: {backgroundColor: colors.neutralFill},
}));
