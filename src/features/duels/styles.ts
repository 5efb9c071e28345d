import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  term: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg},
  termValue: {flex: 1},
  hero: {alignItems: 'center', paddingVertical: spacing.xl},
  heroTexts: {gap: spacing.xs},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
}));
