import {createStyles, MIN_TARGET_SIZE, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  content: {paddingHorizontal: spacing.md, paddingTop: spacing.md},
  listHeader: {gap: spacing.md, marginBottom: spacing.md},
  listFooter: {gap: spacing.md},
  cardBody: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  cardBottom: {
    height: radius.card,
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  plainHeader: {flexDirection: 'row', paddingTop: spacing.lg},
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: {flex: 1},
  betTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
}));
