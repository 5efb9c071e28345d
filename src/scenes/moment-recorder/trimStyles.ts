import {createStyles, MIN_TARGET_SIZE, palettes, spacing} from 'theme';

const TRACK_HEIGHT = 52;
const HANDLE_WIDTH = 16;
const HANDLE_RADIUS = 8;

/** The room for a handle beyond each end of the filmstrip. */
export const TRACK_INSET = HANDLE_WIDTH;

// The handles are drawn over video, so they keep the dark theme's colours.
const {gold, background, scrim, onFill} = palettes.dark;
const FULL_HEIGHT = {position: 'absolute', top: 0, bottom: 0} as const;

export const useStyles = createStyles(({colors}) => ({
  // The margin keeps the handles out of Android's back-gesture area.
  bar: {height: TRACK_HEIGHT, marginHorizontal: spacing.md},
  track: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: TRACK_INSET,
    backgroundColor: colors.controlStrong,
  },
  removedPart: {...FULL_HEIGHT, backgroundColor: scrim},
  keptPart: {
    ...FULL_HEIGHT,
    borderTopWidth: 3,
    borderBottomWidth: 3,
    borderColor: gold,
  },
  playhead: {...FULL_HEIGHT, width: 2, marginLeft: -1, backgroundColor: onFill},

  // A target is wider than its handle, and centred on it.
  handleTarget: {...FULL_HEIGHT, width: MIN_TARGET_SIZE, alignItems: 'center'},
  startTarget: {marginLeft: (HANDLE_WIDTH - MIN_TARGET_SIZE) / 2},
  endTarget: {marginLeft: (HANDLE_WIDTH - MIN_TARGET_SIZE) / 2 + HANDLE_WIDTH},
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: gold,
  },
  startHandle: {
    borderTopLeftRadius: HANDLE_RADIUS,
    borderBottomLeftRadius: HANDLE_RADIUS,
  },
  endHandle: {
    borderTopRightRadius: HANDLE_RADIUS,
    borderBottomRightRadius: HANDLE_RADIUS,
  },
  grip: {width: 3, height: 18, borderRadius: 2, backgroundColor: background},
}));
