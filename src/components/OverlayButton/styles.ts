import {createStyles, palettes, radius} from 'theme';

export const useStyles = createStyles(() => ({
  button: {
    width: 48,
    height: 48,
    borderRadius: radius.pill,
    backgroundColor: palettes.dark.scrim,
  },
}));
