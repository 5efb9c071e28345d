import {StyleSheet} from 'react-native';

import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.controlStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  titles: {flex: 1},
  scroll: {flexGrow: 0},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
