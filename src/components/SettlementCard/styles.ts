import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  card: {paddingTop: spacing.lg + spacing.xs},
  headline: {alignSelf: 'stretch'},
  summary: {alignItems: 'center', gap: 2},
}));
