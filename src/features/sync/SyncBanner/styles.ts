import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  banners: {gap: spacing.xs},
  dismissible: {paddingRight: 0},
}));
