import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  tab: {flex: 1, gap: spacing.sm, padding: spacing.md},
  scrollContent: {flexGrow: 1},
  stageFrame: {
    flex: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  stage: {flex: 1, backgroundColor: colors.background},
  overlay: {flex: 1, justifyContent: 'space-between', padding: spacing.sm},
  topRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingLeft: spacing.xs,
  },
  notice: {alignSelf: 'center', maxWidth: 280, gap: spacing.sm},
}));
