import {createStyles, palettes, radius, spacing} from 'theme';

// Each cell pads half of the gap, so that a lone tile in the last row keeps its width.
const CELL_PADDING = spacing.md / 2;

export const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  list: {flexGrow: 1, padding: CELL_PADDING},
  footer: {paddingHorizontal: spacing.md, paddingTop: spacing.sm},
  pageSpinner: {margin: spacing.lg},

  cell: {width: '50%', padding: CELL_PADDING},
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  thumbnail: {aspectRatio: 4 / 5, backgroundColor: colors.controlStrong},
  badge: {
    position: 'absolute',
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  holeBadge: {top: spacing.sm, backgroundColor: colors.accent},
  durationBadge: {bottom: spacing.sm, backgroundColor: palettes.dark.scrim},
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  caption: {marginHorizontal: spacing.md, marginBottom: spacing.md},

  upload: {margin: CELL_PADDING, gap: spacing.sm, padding: spacing.md},
  uploadRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  uploadThumbnail: {
    width: 48,
    height: 60,
    borderRadius: radius.control,
    backgroundColor: colors.controlStrong,
  },
  uploadTexts: {flex: 1, gap: 2},
  uploadButtons: {flexDirection: 'row'},
  uploadSpinner: {marginHorizontal: spacing.md},
  uploadProgress: {flexDirection: 'row', marginTop: spacing.xs},

  progressTrack: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.controlStrong,
  },
  progressFill: {height: '100%', backgroundColor: colors.gold},

  playerHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  playerProgress: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  playerTime: {fontVariant: ['tabular-nums']},
}));
