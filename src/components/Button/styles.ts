import {StyleSheet} from 'react-native';

import {createStyles, MIN_TARGET_SIZE, radius, spacing} from 'theme';

const BUTTON_RADIUS = 16;

export const useStyles = createStyles(({colors}) => ({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: BUTTON_RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: {
    minHeight: 58,
    backgroundColor: colors.accent,
    borderColor: colors.accentBorder,
    boxShadow: `0 4px 20px ${colors.accentGlow}`,
  },
  secondary: {backgroundColor: colors.control, borderColor: colors.border},
  danger: {backgroundColor: colors.accentTint},
  gold: {backgroundColor: colors.goldTint},
  plain: {minHeight: MIN_TARGET_SIZE},
  compact: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  gradientClip: {
    ...StyleSheet.absoluteFill,
    borderRadius: BUTTON_RADIUS - 1,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: {flexShrink: 1},
}));
