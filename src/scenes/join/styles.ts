import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  card: {gap: spacing.lg, paddingTop: spacing.xl},
}));
