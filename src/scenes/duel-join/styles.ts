import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  challengers: {flexDirection: 'row', justifyContent: 'center'},
  challenger: {width: '25%', alignItems: 'center'},
  name: {maxWidth: '100%', marginTop: spacing.xs},
}));
