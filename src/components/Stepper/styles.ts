import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {minWidth: 56},
}));
