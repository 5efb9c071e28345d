import {createStyles, palettes, radius, spacing} from 'theme';

export const useStyles = createStyles(({colors}) => ({
  card: {alignItems: 'center', gap: spacing.lg},
  tiles: {alignSelf: 'stretch', flexDirection: 'row', gap: 6},
  tile: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  // Scanners need dark modules on a light margin in both themes.
  qrFrame: {
    padding: spacing.lg,
    backgroundColor: palettes.sunlight.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
  },
}));
