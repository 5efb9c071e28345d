import {createStyles, fonts, MIN_TARGET_SIZE, radius, spacing} from 'theme';

export const useCardStyles = createStyles(({colors}) => ({
  fill: {flex: 1},

  table: {
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  tableRow: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  tableHeader: {backgroundColor: colors.control},
  rowLabel: {width: 50, paddingLeft: spacing.sm},
  invalidValue: {backgroundColor: colors.accentTint, borderRadius: spacing.xs},

  pasteButtons: {flexDirection: 'row', gap: spacing.sm},
  nineColumns: {flexDirection: 'row', gap: spacing.lg},
  nineColumn: {flex: 1, gap: spacing.xs},
  holeRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  holeNumber: {width: 26, paddingRight: 2},
  input: {
    width: '100%',
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    // Centred by padding: on Android, a drag that starts on an input with
    // `textAlign: 'center'` does not scroll the screen.
    paddingLeft: '28%',
    backgroundColor: colors.control,
    borderColor: colors.control,
    borderRadius: radius.control,
    borderWidth: 1.5,
    color: colors.text,
    fontFamily: fonts.black,
    fontSize: 18,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  oneDigitInput: {paddingLeft: '38%'},
  focusedInput: {borderColor: colors.gold},
  invalidInput: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentText,
    color: colors.accentText,
  },
}));
