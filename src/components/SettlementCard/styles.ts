import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  card: {paddingTop: spacing.lg + spacing.xs},
  summary: {alignItems: 'center', gap: 2},
}));
