import {createStyles, fonts, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  container: {gap: 6},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.control,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  focused: {borderColor: colors.textSecondary},
  invalid: {borderColor: colors.accentText},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 16,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
