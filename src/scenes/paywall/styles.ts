import {createStyles, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  glow: {position: 'absolute', top: 0, left: 0, right: 0, height: '60%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },

  benefits: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  benefitsFullSize: {gap: spacing.xl, paddingTop: spacing.sm},
  headings: {gap: spacing.xs},
  benefitList: {gap: spacing.sm},
  benefitListFullSize: {gap: spacing.lg},

  tracer: {flexGrow: 1},

  footer: {gap: spacing.md},
  trialBanner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.goldTint,
    borderRadius: radius.card,
  },
  plans: {flexDirection: 'row', gap: spacing.sm},
  plan: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  selectedPlan: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentText,
  },
  planRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  saving: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
  },
  placeholderPlan: {gap: spacing.md},
  placeholderLine: {
    width: '45%',
    height: 12,
    backgroundColor: colors.control,
    borderRadius: radius.pill,
  },
  placeholderPrice: {width: '70%', height: 22},

  terms: {marginBottom: -spacing.sm},
}));
