import {createStyles, radius} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.controlStrong,
  },
  A: {backgroundColor: colors.sideA},
  B: {backgroundColor: colors.sideB},
}));
