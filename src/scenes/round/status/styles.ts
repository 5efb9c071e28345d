import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  notice: {
    maxHeight: 140,
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.goldTint,
  },
  problem: {backgroundColor: colors.accentTint},
  texts: {paddingLeft: spacing.md, paddingVertical: 10},
}));
