import {createStyles, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  card: {gap: 10, paddingBottom: 10},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  players: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  player: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: {flexShrink: 1},
}));
