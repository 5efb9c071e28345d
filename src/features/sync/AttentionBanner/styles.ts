import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  banner: {paddingVertical: spacing.xs, paddingRight: spacing.xs},
}));
