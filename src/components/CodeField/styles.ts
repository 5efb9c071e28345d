import {createStyles, fonts, MIN_TARGET_SIZE, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  input: {
    minHeight: 68,
    // Balances the paste button, so that the code is centred in the field.
    marginLeft: MIN_TARGET_SIZE + spacing.sm,
    fontFamily: fonts.black,
    fontSize: 28,
    letterSpacing: 4,
    textAlign: 'center',
  },
}));
