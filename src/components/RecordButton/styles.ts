import {createStyles, palettes, radius} from 'theme';

export const BUTTON_SIZE = 80;

export const useStyles = createStyles(({colors}) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palettes.dark.scrim,
  },
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
  startDisc: {
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    backgroundColor: colors.accentBright,
  },
  stopSquare: {
    width: 30,
    height: 30,
    borderRadius: 8,
    backgroundColor: colors.accentBright,
  },
}));
