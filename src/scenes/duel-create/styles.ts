import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  currency: {paddingHorizontal: spacing.lg},
}));
