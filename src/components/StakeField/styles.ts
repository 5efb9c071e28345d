import {createStyles, fonts} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  input: {color: colors.gold, fontFamily: fonts.black, fontSize: 22},
}));
