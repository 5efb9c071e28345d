import {createStyles} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  divider: {height: 1, backgroundColor: colors.border},
}));
