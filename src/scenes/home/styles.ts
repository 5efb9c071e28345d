import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  appName: {flex: 1, marginLeft: spacing.md, fontSize: 24, lineHeight: 32},
  actions: {flexDirection: 'row', gap: spacing.sm},

  banner: {marginHorizontal: spacing.md, marginBottom: spacing.xs},
  list: {flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.sm},
  heading: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  activeRound: {marginBottom: spacing.md},

  pastRound: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstPastRound: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastPastRound: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  pastRoundContent: {paddingVertical: 14},
  result: {alignItems: 'flex-end'},
  winnerNames: {maxWidth: 116},

  noRounds: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  noRoundsTexts: {maxWidth: 310, gap: spacing.xs},
  startButton: {minWidth: 200},
}));
