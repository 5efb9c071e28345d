import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  dockContent: {gap: spacing.md, paddingTop: spacing.md},
}));
