import {createStyles, MIN_TARGET_SIZE, radius} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: {backgroundColor: colors.control, borderRadius: radius.control},
  circle: {backgroundColor: colors.control, borderRadius: radius.pill},
  accent: {backgroundColor: colors.accent, borderRadius: radius.pill},
}));
