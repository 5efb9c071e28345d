import {createStyles, spacing} from 'theme';

const MAX_WIDTH = 300;

export const useStyles = createStyles(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: {maxWidth: MAX_WIDTH, gap: spacing.xs},
  actions: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
