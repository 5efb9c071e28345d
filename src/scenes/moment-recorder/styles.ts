import {createStyles, MIN_TARGET_SIZE, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  cameraHeader: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  countdownText: {fontVariant: ['tabular-nums']},
  recordingDot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
  hint: {
    alignSelf: 'center',
    marginTop: 'auto',
    marginHorizontal: spacing.xl,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  cameraControls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.md,
  },

  player: {
    flexGrow: 1,
    minHeight: 180,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  section: {gap: spacing.xs},
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chipRow: {flexDirection: 'row', gap: spacing.sm},
  chip: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  selectedChip: {backgroundColor: colors.accent},
}));
