import {createStyles, fonts} from 'theme';

export const useStyles = createStyles(() => ({
  input: {
    minHeight: 64,
    fontFamily: fonts.black,
    fontSize: 24,
    letterSpacing: 3,
  },
}));
