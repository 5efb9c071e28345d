import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  tab: {flex: 1},
  placeholder: {flexGrow: 1},
  history: {padding: spacing.md},
  olderButton: {alignSelf: 'center', marginBottom: spacing.sm},
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingRight: spacing.xxl,
  },
  firstRow: {paddingTop: spacing.md},
  ownRow: {
    justifyContent: 'flex-end',
    paddingLeft: 2 * spacing.xxl,
    paddingRight: 0,
  },
  avatar: {width: 36},
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderTopLeftRadius: spacing.xs,
    borderWidth: 1,
  },
  ownBubble: {
    backgroundColor: colors.accentTint,
    borderColor: 'transparent',
    borderTopLeftRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
  },
  failedBubble: {borderColor: colors.accentBorder},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopWidth: 1,
  },
  composer: {flexDirection: 'row', gap: spacing.sm},
  messageField: {flex: 1},
  sendButton: {width: 48, height: 48},
}));
