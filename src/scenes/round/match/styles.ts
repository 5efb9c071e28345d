import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  content: {gap: spacing.md, padding: spacing.md},
  rule: {flexDirection: 'row', gap: spacing.md},
  ruleName: {flex: 1},
}));
