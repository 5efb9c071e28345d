import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  tab: {flex: 1},
  finish: {marginTop: spacing.md},
}));
