import {createStyles, fonts, MIN_TARGET_SIZE, radius, spacing} from 'theme';

export const KEY_GAP = 4;

export const useStyles = createStyles(({colors}) => ({
  // The keys' hit slop covers the padding, which makes up the 44-point target.
  keyRow: {
    flexDirection: 'row',
    gap: KEY_GAP,
    paddingVertical: KEY_GAP / 2,
  },
  compactKeyRow: {height: MIN_TARGET_SIZE},
  regularKeyRow: {height: MIN_TARGET_SIZE + KEY_GAP},
  spaciousKeyRow: {height: 56},
  player: {width: 70, justifyContent: 'center'},
  strokes: {flexDirection: 'row', alignItems: 'center', gap: 3},
  strokeDot: {
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  strokeText: {flexShrink: 1, fontSize: 10.5},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  parKey: {borderColor: colors.textSecondary},
  selectedKeyA: {borderColor: colors.sideA, backgroundColor: colors.sideA},
  selectedKeyB: {borderColor: colors.sideB, backgroundColor: colors.sideB},
  keyText: {fontFamily: fonts.black},

  holeHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 2,
  },
  previousHole: {marginLeft: -spacing.md, marginRight: -spacing.xs},
  holeTitles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginRight: -spacing.sm,
  },
  holeDetail: {fontSize: 12},
  holeButton: {paddingHorizontal: spacing.md},

  feedback: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: 14,
    backgroundColor: colors.control,
  },
  feedbackA: {backgroundColor: colors.sideATint},
  feedbackB: {backgroundColor: colors.sideBTint},
  feedbackTexts: {flex: 1, paddingVertical: spacing.xs},
  undo: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  skipped: {marginTop: spacing.sm},
  complete: {gap: spacing.sm},

  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  stepButton: {width: 72, height: 72, borderRadius: radius.card},
  stepValue: {flex: 1, alignItems: 'center'},
  stepperActions: {flexDirection: 'row', gap: spacing.sm},
  stepperAction: {flex: 1},
  history: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  historyRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  historyName: {flex: 1},
}));
