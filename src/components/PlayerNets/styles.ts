import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(() => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  player: {width: '25%', flexGrow: 1, alignItems: 'center'},
  widePlayer: {width: '50%'},
}));
