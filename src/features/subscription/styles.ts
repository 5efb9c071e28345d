import {createStyles, MIN_TARGET_SIZE, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  legalLinks: {flexDirection: 'row', justifyContent: 'center'},
  legalLink: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  linkText: {textDecorationLine: 'underline'},
}));
